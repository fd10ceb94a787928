// These functions read the participants of a test event as its host sees them.

export async function listParticipants({ eventId, host }) {
  return (await host.callApi('getEvent', { eventId })).participants;
}

export async function listGuests(testEvent) {
  return (await listParticipants(testEvent)).filter(({ role }) => role !== 'host');
}

export async function getGuestRow(testEvent, { participantId }) {
  return (await listParticipants(testEvent)).find(({ id }) => id === participantId);
}
