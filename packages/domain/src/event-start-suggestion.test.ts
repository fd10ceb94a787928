import { expect, test } from 'vitest';
import { suggestRepeatStart, suggestStart } from './event-start-suggestion';

test.each([
  ['Friendsgiving', '2027-06-01T12:00', '2027-06-05T18:00'],
  ['Friendsgiving', '2027-06-05T12:00', '2027-06-12T18:00'],
  ['Sunday Brunch', '2027-06-01T12:00', '2027-06-06T11:00'],
  ['Drinks tonight', '2027-06-01T12:00', '2027-06-01T19:00'],
])('"%s", created at %s, is proposed for %s', (eventName, localNow, expectedStart) => {
  expect(suggestStart(eventName, localNow)).toBe(expectedStart);
});

test('a repeated event keeps its weekday and time, after both today and the original', () => {
  expect(suggestRepeatStart('2027-05-06T18:30', '2027-06-01T12:00')).toBe('2027-06-03T18:30');
  expect(suggestRepeatStart('2027-07-01T18:30', '2027-06-01T12:00')).toBe('2027-07-08T18:30');
});

test.each([
  ['2027-01-09T18:00', '2027-01-10T12:00', '2027-02-13T18:00'],
  ['2027-01-09T18:00', '2027-02-20T12:00', '2027-03-13T18:00'],
  ['2027-01-23T18:00', '2027-01-01T12:00', '2027-02-27T18:00'],
  ['2027-01-30T18:00', '2027-01-01T12:00', '2027-02-27T18:00'],
])(
  'a monthly event of %s, repeated on %s, starts at %s',
  (previousStart, localNow, expectedStart) => {
    expect(suggestRepeatStart(previousStart, localNow, 'Monthly hall potluck')).toBe(expectedStart);
  },
);
