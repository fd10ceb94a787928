import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { createSession } from '../src/features/auth/sessions';
import { createTestClient } from './test-client';

const AREA_CODES = [
  201, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218, 219, 301, 302, 303,
  304, 305, 307, 308, 309, 310, 312, 313, 314, 315, 316, 317, 318, 319, 401, 402, 404, 405, 406,
  407, 408, 409, 410, 412, 413, 414, 415, 417, 419, 501, 502,
];
// Jest's workers share one server, so each starts in a range of its own.
let nextPhoneIndex = Number(process.env.JEST_WORKER_ID ?? 0) * 1000;

/** Returns an unused number from the ranges reserved for fiction. Area code 202 is left free. */
export function generatePhone() {
  const index = nextPhoneIndex++ % (AREA_CODES.length * 100);
  return `+1${AREA_CODES[Math.floor(index / 100)]}55501${String(index % 100).padStart(2, '0')}`;
}

export async function signInUser(server, displayName = 'Alex', phone = generatePhone()) {
  const { token, profile } = await createSession(server.context, phone);
  const client = createTestClient(server.app, { authorization: `Bearer ${token}` });
  await client.callApi('updateProfile', { body: { displayName } });
  return { ...client, token, phone, displayName, userId: profile.id };
}

/** Creates an event that starts in a week. `host` defaults to a new user. */
export async function createTestEvent(server, { host, ...eventFields } = {}) {
  const hostUser = host ?? (await signInUser(server, 'Alex'));
  const eventId = randomUUID();
  await hostUser.callApi('createEvent', {
    body: {
      id: eventId,
      name: 'Saturday Supper',
      startsAt: dayjs(server.clock.getNow())
        .add(7 * 24, 'hour')
        .toISOString(),
      timeZone: 'America/New_York',
      locationText: '14 Alder Lane',
      ...eventFields,
    },
  });
  const { viewerParticipantId } = await hostUser.callApi('getEvent', { eventId });
  return { eventId, host: { ...hostUser, participantId: viewerParticipantId } };
}

async function invitePhone({ eventId, host }, phone, contactName) {
  const { invitationResults } = await host.callApi('createInvitations', {
    eventId,
    body: {
      invitees: [{ phone, contactName: `${contactName} (contact)`, displayName: contactName }],
    },
  });
  return invitationResults[0].participantId;
}

async function applyRsvp(guest, eventId, rsvp) {
  if (rsvp !== 'pending') await guest.callApi('setRsvp', { eventId, body: { rsvp } });
  return guest;
}

/** Invites an account, by default a new one, and sets its RSVP. */
export async function addTestGuest(
  server,
  testEvent,
  { displayName = 'Noor', rsvp = 'going', user } = {},
) {
  const guestUser = user ?? (await signInUser(server, displayName));
  const participantId = await invitePhone(testEvent, guestUser.phone, guestUser.displayName);
  return applyRsvp({ ...guestUser, participantId }, testEvent.eventId, rsvp);
}

export async function addTestCohost(server, testEvent, options) {
  const cohost = await addTestGuest(server, testEvent, options);
  await testEvent.host.callApi('setParticipantRole', {
    eventId: testEvent.eventId,
    participantId: cohost.participantId,
    body: { role: 'cohost' },
  });
  return cohost;
}

/** Returns a client that acts through the SMS link of an existing participant. */
export async function createLinkClient(server, participantId) {
  const tokens = await server.database
    .selectFrom('participant')
    .select(['smsLinkToken', 'sharedLinkToken'])
    .where('id', '=', participantId)
    .executeTakeFirstOrThrow();
  return {
    ...createTestClient(server.app, { authorization: `Link ${tokens.smsLinkToken}` }),
    ...tokens,
    participantId,
  };
}

/** Invites a number that has no account, and returns a client that uses its SMS link. */
export async function addLinkGuest(
  server,
  testEvent,
  { displayName = 'Iris', rsvp = 'pending', phone = generatePhone() } = {},
) {
  const client = await createLinkClient(server, await invitePhone(testEvent, phone, displayName));
  return applyRsvp({ ...client, phone, displayName }, testEvent.eventId, rsvp);
}
