import { createTestClient } from './test-client';

export function getLinkToken({ url }) {
  return url.split('/').at(-1);
}

export async function enableTestGroupLink({ host, eventId }) {
  return getLinkToken(await host.callApi('enableGroupLink', { eventId }));
}

/** Joins through the group link, and returns a client that uses the resulting personal link. */
export async function joinByName(server, testEvent, { displayName = 'Sam', rsvp = 'going' } = {}) {
  const { personalLinkToken: linkToken } = await createTestClient(server.app).callApi(
    'joinEventWithName',
    {
      body: { token: await enableTestGroupLink(testEvent), displayName, rsvp },
    },
  );
  const client = createTestClient(server.app, { authorization: `Link ${linkToken}` });
  const { viewerParticipantId } = await client.callApi('getEvent', testEvent);
  return { ...client, linkToken, participantId: viewerParticipantId };
}

export function submitForm(server, url, fields, headers = {}) {
  return server.app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
    payload: new URLSearchParams(fields).toString(),
  });
}
