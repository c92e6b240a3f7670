import type { FormFields } from "../parsers/markup";

/** Returns the fields of a DevExpress callback to the control named `controlName`. */
export function createCallbackFields(controlName: string, parameter: string): FormFields {
  return { __CALLBACKID: controlName, __CALLBACKPARAM: `c0:${parameter}` };
}

/** Serializes a grid command. Each part is prefixed with its length. */
export function formatGridCommand(command: string, argument: string): string {
  const call = `${command.length}|${command}${argument.length}|${argument}`;
  return `KV|2;[];GB|${call.length};${call};`;
}
