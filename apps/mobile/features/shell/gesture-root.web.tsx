// The web needs no root view, so gesture-handler stays in the graph's lazy chunk.
export { Fragment as GestureRoot } from "react";
