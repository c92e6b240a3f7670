export { default as common } from "./common.json";
export { default as search } from "./search.json";
export { default as matches } from "./matches.json";
