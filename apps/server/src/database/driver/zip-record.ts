/** Pairs `keys` with `values` by index. */
export function zipRecord<Fields>(keys: string[], values: unknown[]): Fields {
  const record: Record<string, unknown> = {};
  keys.forEach((key, index) => (record[key] = values[index]));
  return record as Fields;
}
