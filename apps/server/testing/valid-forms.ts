import { randomUUID } from 'node:crypto';

export const VALID_JOIN_FORM = { displayName: 'Mei', rsvp: 'going' };

/** Returns, by form name, fields that the invitation page of `populatedEvent` accepts. */
export function buildValidInvitationForms({ itemId }) {
  return {
    rsvp: { rsvp: 'going' },
    partySize: { rsvp: 'going', adultCount: '2', childCount: '1' },
    dietaryNeeds: { rsvp: 'going', vegan: '1', dietaryNote: 'No cilantro' },
    name: { displayName: 'Mei' },
    claim: { itemId, quantity: '1' },
    dish: { itemId, quantity: '1', dishName: 'Pecan pie', servingCountPerUnit: '8' },
    item: {
      id: randomUUID(),
      name: 'Rolls',
      category: 'food',
      course: 'side',
      quantityNeeded: '2',
    },
    neededItem: { id: randomUUID(), need: 'vegan' },
    scheduleChange: { scheduleRevision: '0' },
    smsOptOut: {},
    smsOptIn: {},
  };
}
