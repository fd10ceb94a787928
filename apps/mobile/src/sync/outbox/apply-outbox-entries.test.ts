import { expect, test } from 'vitest';
import { applyOutboxEntries } from './apply-outbox-entries';
import { applyToEventSummary } from './apply-to-event-summary';

const OWN_CLAIM = { participantId: 'viewer', quantity: 1, dishName: 'Pecan' };
const DETAIL = {
  eventVersion: 5,
  event: { id: 'event' },
  viewerParticipantId: 'viewer',
  viewer: { rsvp: 'going' },
  participants: [
    { id: 'viewer', rsvp: 'going', adultCount: 2, childCount: 0 },
    { id: 'other', rsvp: 'pending', adultCount: 1, childCount: 0 },
  ],
  items: [
    {
      id: 'pies',
      name: 'Pies',
      category: 'food',
      course: 'dessert',
      quantityNeeded: 3,
      remainingQuantity: 2,
      claims: [OWN_CLAIM],
    },
  ],
};

function createEntry(endpointName, body, { participantId = 'me', ...entryFields } = {}) {
  const request = { params: { itemId: 'pies', participantId }, body };
  return {
    eventId: 'event',
    status: 'pending',
    write: { endpointName, request, itemName: 'Pies' },
    ...entryFields,
  };
}

test.each([
  [{ status: 'pending' }, { quantity: 3, dishName: 'Pecan', isUnconfirmed: true }],
  [
    { status: 'acknowledged', eventVersion: 6 },
    { quantity: 3, isUnconfirmed: false },
  ],
  [{ status: 'acknowledged', eventVersion: 5 }, OWN_CLAIM],
  [{ status: 'rejected' }, OWN_CLAIM],
  [{ eventId: 'otherEvent' }, OWN_CLAIM],
])('a claim entry %o shows as %o', (entryFields, expectedClaim) => {
  const { items } = applyOutboxEntries(DETAIL, [
    createEntry('setItemClaim', { quantity: 3 }, entryFields),
  ]);
  expect(items).toMatchObject([
    { claims: [expectedClaim], remainingQuantity: 3 - expectedClaim.quantity },
  ]);
});

test('declining releases the claims, and accepting again does not restore them', () => {
  const entries = ['declined', 'maybe'].map((rsvp) => createEntry('setRsvp', { rsvp }));
  expect(applyOutboxEntries(DETAIL, entries)).toMatchObject({
    viewer: { rsvp: 'maybe' },
    participants: [{ rsvp: 'maybe', adultCount: 2, isUnconfirmed: true }, { rsvp: 'pending' }],
    items: [{ claims: [], remainingQuantity: 3 }],
  });
});

test("an RSVP for a guest is marked as entered by the host and leaves the viewer's own", () => {
  const entry = createEntry('setRsvp', { rsvp: 'declined' }, { participantId: 'other' });
  expect(applyOutboxEntries(DETAIL, [entry])).toMatchObject({
    viewer: { rsvp: 'going' },
    participants: [{ rsvp: 'going' }, { rsvp: 'declined', isRsvpEnteredByHost: true }],
    items: DETAIL.items,
  });
});

test('applies item edits, and does not repeat a created item that the response already has', () => {
  const creation = createEntry('createItem', {
    id: 'ice',
    name: 'Ice',
    category: 'other',
    quantityNeeded: 2,
    claimQuantity: 1,
  });
  const view = applyOutboxEntries(DETAIL, [
    creation,
    createEntry('updateItem', { category: 'other', quantityNeeded: 5 }),
  ]);
  expect(view.items).toMatchObject([
    { name: 'Pies', course: null, remainingQuantity: 4 },
    { name: 'Ice', remainingQuantity: 1 },
  ]);
  expect(applyOutboxEntries(view, [creation, createEntry('deleteItem')]).items).toEqual([
    view.items[1],
  ]);
});

test("a row of the event list shows only the viewer's own writes", () => {
  const summary = { id: 'event', eventVersion: 5, viewerRsvp: 'pending', viewerClaims: [] };
  const entries = [
    createEntry('setRsvp', { rsvp: 'going' }),
    createEntry('setItemClaim', { quantity: 2 }),
    createEntry('setRsvp', { rsvp: 'declined' }, { participantId: 'other' }),
  ];
  expect(applyToEventSummary(summary, entries)).toMatchObject({
    viewerRsvp: 'going',
    viewerClaims: [{ itemName: 'Pies', quantity: 2 }],
    isUnconfirmed: true,
  });
});

test.each([
  [undefined, [2, undefined]],
  ['other', [undefined, 2]],
])(
  'a queued schedule confirmation for participantId %s applies at once',
  (participantId, expectedRevisions) => {
    const { participants } = applyOutboxEntries(DETAIL, [
      createEntry('confirmScheduleChange', { scheduleRevision: 2, participantId }),
    ]);
    expect(participants.map((participant) => participant.confirmedScheduleRevision)).toEqual(
      expectedRevisions,
    );
  },
);

test('a queued item that is not food has no course', () => {
  const body = { id: 'cider', name: 'Cider', category: 'drink', course: 'main', quantityNeeded: 1 };
  const { items } = applyOutboxEntries(DETAIL, [createEntry('createItem', body)]);
  expect(items.at(-1)).toMatchObject({ id: 'cider', course: null });
});
