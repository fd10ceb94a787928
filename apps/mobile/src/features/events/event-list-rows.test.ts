import { expect, test } from 'vitest';
import { buildEventListRows } from './event-list-rows';

const NOW = new Date('2027-06-01T12:00:00Z');

function buildSummary(id, fields = {}) {
  const schedule = { startsAt: '2027-06-08T12:00:00Z', endsAt: null };
  return {
    id,
    status: 'active',
    viewerRole: 'guest',
    viewerRsvp: 'pending',
    ...schedule,
    ...fields,
  };
}

test('pins the invitations that can be answered above Hosting and Invited', () => {
  const events = [
    buildSummary('started', { startsAt: NOW.toISOString() }),
    buildSummary('hosted', { viewerRole: 'host', viewerRsvp: 'going' }),
    buildSummary('accepted', { viewerRsvp: 'going' }),
    buildSummary('cancelled', { status: 'cancelled' }),
    buildSummary('cohosted', { viewerRole: 'cohost', viewerRsvp: 'going' }),
    buildSummary('pending'),
  ];
  expect(buildEventListRows(events, NOW).map(({ key }) => key)).toEqual([
    'invitation-pending',
    ...['Hosting', 'hosted', 'cohosted'],
    ...['Invited', 'started', 'accepted', 'cancelled'],
  ]);
});
