/** Equivalent to `Map.groupBy`, which Node 20 lacks. Keys and values keep the order of `values`. */
export function groupByKey<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const valuesByKey = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = valuesByKey.get(key);
    if (group) group.push(value);
    else valuesByKey.set(key, [value]);
  }
  return valuesByKey;
}
