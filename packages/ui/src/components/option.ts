export type OptionValue = string | number;

export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects exactly one of its options. */
export interface SingleChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
