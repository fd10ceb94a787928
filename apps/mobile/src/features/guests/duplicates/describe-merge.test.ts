import { expect, test } from 'vitest';
import { describeMergeResult, describeMergeRisk } from './describe-merge';

const target = { id: 'ann', displayName: 'Ann', rsvp: 'going', respondedAt: '2027-01-01T00:00Z' };
const source = { id: 'annie', displayName: 'Annie', rsvp: 'pending', respondedAt: null };
const detail = { items: [{ name: 'Pie', claims: [{ participantId: target.id, quantity: 1 }] }] };

test('a merge that keeps both links warns that each holder sees the needs of both', () => {
  expect(describeMergeRisk({ source, target })).toContain("each will see the other's diets");
  expect(describeMergeResult(detail, { source, target })).toContain(
    'The latest answer, Going, stays. Both of their links keep working.',
  );
});

test('a merge names the number that it drops and the claims that it releases', () => {
  const mergePlan = {
    target,
    source: {
      ...source,
      phone: '+12025550177',
      rsvp: 'declined',
      respondedAt: '2027-01-02T00:00Z',
    },
  };
  expect(describeMergeRisk(mergePlan)).toMatch(/^Ann will see.*0177 is taken off the list/);
  expect(describeMergeResult(detail, mergePlan)).toMatch(
    /Not going, stays\. Pie will be needed again\.$/,
  );
});
