// victory-native wraps these components, and passes them native props that the DOM rejects.
export { VictoryAxis } from "victory-axis";
export { Point } from "victory-core";
export { VictoryLine } from "victory-line";
