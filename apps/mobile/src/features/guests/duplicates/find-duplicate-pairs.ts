import type { Participant } from '@potluck/contract/event-detail';
import { groupByKey } from '@potluck/domain/group-by-key';
import { getGuestName } from '@potluck/domain/guest-name';
import { planMerge } from '@potluck/domain/participant-merge';
import { normalizeSearchText } from '@potluck/domain/search-text';

export type GuestPair = [Participant, Participant];

export function getPairKey(pair: GuestPair): string {
  return pair
    .map(({ id }) => id)
    .sort()
    .join();
}

/** False for a viewer who is no host, since they do not receive `contactName`. */
function hasJoinedByGroupLink({ role, phone, contactName }: Participant): boolean {
  return role === 'guest' && !phone && contactName === null;
}

function listNameWords(participant: Participant): string[] {
  return [...new Set(normalizeSearchText(getGuestName(participant)).match(/[^ ,.]+/g))];
}

function isSubset(words: string[], otherWords: string[]): boolean {
  return words.every((word) => otherWords.includes(word));
}

/** "Ann", "Ann R." and "Ann and Bill Ruiz" are all compatible with a listed "Ann Ruiz". */
function areNamesCompatible(typedWords: string[], listedWords: string[]): boolean {
  const initials = listedWords
    .filter((word) => !typedWords.includes(word))
    .map((word) => word.charAt(0));
  return (
    isSubset(typedWords, [...listedWords, ...initials]) ||
    (listedWords.length > 1 && isSubset(listedWords, typedWords))
  );
}

/**
 * Pairs each guest who came by the group link with a guest of the same name, in any word order,
 * or else with the only invited guest whose name is compatible.
 */
export function findDuplicatePairs(participants: Participant[]): GuestPair[] {
  const visitors = participants.filter(hasJoinedByGroupLink);
  if (visitors.length === 0) return [];
  const entriesByWord = groupByKey(
    participants.flatMap((guest) =>
      listNameWords(guest).map((word, _index, words) => ({ word, words, guest })),
    ),
    ({ word }) => word,
  );

  const pairsByKey = new Map<string, GuestPair>();
  for (const visitor of visitors) {
    const visitorWords = listNameWords(visitor);
    const matches = (entriesByWord.get(visitorWords[0] ?? '') ?? []).filter(
      ({ guest, words }) => planMerge(guest, visitor) && areNamesCompatible(visitorWords, words),
    );
    const invitedMatches = matches.filter(({ guest }) => !hasJoinedByGroupLink(guest));
    const match =
      matches.find(({ words }) => isSubset(words, visitorWords) && isSubset(visitorWords, words)) ??
      (invitedMatches.length === 1 ? invitedMatches[0] : undefined);
    if (!match) continue;
    const pair: GuestPair = [match.guest, visitor];
    pairsByKey.set(getPairKey(pair), pair);
  }
  return [...pairsByKey.values()];
}
