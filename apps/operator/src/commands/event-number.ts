import { InvalidArgumentError } from "commander";

export function parseEventNumber(value: string): number {
  if (!/^[1-9]\d{0,8}$/.test(value))
    throw new InvalidArgumentError("An event number is a whole number from 1.");
  return Number(value);
}
