// On Android, a scroll view outside this root takes over a drag on the graph that drifts vertically.
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
