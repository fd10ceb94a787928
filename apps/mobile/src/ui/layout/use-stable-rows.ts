import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Keeps the identity of each unchanged row, so that a list renders only the changed cells. */
export function useStableRows<Row>(rows: Row[]): Row[] {
  const [previousRows, setPreviousRows] = useState(rows);
  const stableRows = replaceEqualDeep(previousRows, rows);
  if (stableRows !== previousRows) setPreviousRows(stableRows);
  return stableRows;
}
