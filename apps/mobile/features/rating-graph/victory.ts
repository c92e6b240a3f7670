export { Point, VictoryAxis, VictoryLine } from "victory-native";
