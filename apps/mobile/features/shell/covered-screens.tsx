// A phone's navigators hide a covered screen themselves, and it keeps its layout.
export const STACK_PRESENTATION = "card";
export { Fragment as HideWhenCovered } from "react";
