/** Applies a request body as the server does: an absent field keeps its value. */
export function mergeDefinedFields<Row extends object>(row: Row, changes: Partial<Row>): Row {
  const definedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...row, ...Object.fromEntries(definedEntries) };
}
