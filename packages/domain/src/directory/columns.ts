/** A column with few distinct values, each stored once. */
export interface DictionaryColumn<Value> {
  values: Value[];
  indexes: number[];
}

export function readCell<Value>(column: readonly Value[], index: number): Value {
  const value = column[index];
  if (value === undefined)
    throw new RangeError(`index ${index} is outside a column of length ${column.length}`);
  return value;
}

export function encodeDictionaryColumn<Value>(cells: readonly Value[]): DictionaryColumn<Value> {
  const indexesByValue = new Map<Value, number>();
  const indexes = cells.map((value) => {
    const index = indexesByValue.get(value) ?? indexesByValue.size;
    indexesByValue.set(value, index);
    return index;
  });
  return { values: [...indexesByValue.keys()], indexes };
}

export function readDictionaryCell<Value>(column: DictionaryColumn<Value>, index: number): Value {
  return readCell(column.values, readCell(column.indexes, index));
}
