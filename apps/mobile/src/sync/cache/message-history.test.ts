import { expect, test } from 'vitest';
import { isPageBehind, mergeNewestPage, mergeOlderPage } from './message-history';

function createPage(firstSequenceNumber, lastSequenceNumber, eventVersion = 1) {
  const messages = Array.from(
    { length: lastSequenceNumber - firstSequenceNumber + 1 },
    (_element, index) => ({
      sequenceNumber: firstSequenceNumber + index,
    }),
  );
  return { messages, lastSequenceNumber, eventVersion, deletedSequenceNumbers: [] };
}

test.each([
  ['joins an adjoining history', [1, 3], [4, 6], [1, 6]],
  ['replaces the overlap', [1, 5], [4, 6], [1, 6]],
  ['drops a history behind a gap', [1, 2], [4, 6], [4, 6]],
  ['keeps messages that frames added meanwhile', [1, 8], [4, 6], [1, 8]],
])('the newest page %s', (_description, historyRange, pageRange, expectedRange) => {
  const { messages } = mergeNewestPage(createPage(...historyRange), createPage(...pageRange));
  expect(messages).toEqual(createPage(...expectedRange).messages);
});

test('fewer messages or a lower version reveal a restored backup', () => {
  const history = createPage(1, 6, 9);
  const pages = [createPage(1, 6, 9), createPage(1, 5, 9), createPage(1, 6, 8)];
  expect(pages.map((page) => isPageBehind(history, page))).toEqual([false, true, true]);
});

test('an older page is merged once, and lowers the version from which deletions are read', () => {
  const olderPage = createPage(1, 3, 7);
  const history = mergeOlderPage(createPage(4, 6, 9), olderPage);
  expect(history).toEqual({ messages: createPage(1, 6).messages, eventVersion: 7 });
  expect(mergeOlderPage(history, olderPage)).toBe(history);
});
