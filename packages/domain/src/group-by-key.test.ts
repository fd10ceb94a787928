import { expect, test } from 'vitest';
import { groupByKey } from './group-by-key';

test('keys and values keep the input order', () => {
  expect([...groupByKey([3, 2, 1, 4], (value) => value % 2)]).toEqual([
    [1, [3, 1]],
    [0, [2, 4]],
  ]);
});
