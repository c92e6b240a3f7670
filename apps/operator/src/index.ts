export { runProgram } from "./commands/program";
export { exportCsv } from "./export/export-csv";
export { hideAthlete, unhideAthlete } from "./hiding/hide-athlete";
export { runImport, type ImportOptions } from "./import/run-import";
export { getToday } from "./import/today";
export { createCsvSource } from "./sources/csv/csv-source";
export { createFederationSource } from "./sources/federation/federation-source";
