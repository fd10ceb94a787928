import { expect, test } from 'vitest';
import { createDatabaseSnapshot } from '../../testing/database-snapshot';
import { createPopulatedEvent } from '../../testing/populated-event';
import { sendTestMessage } from '../../testing/test-chat';
import { addLinkGuest, createLinkClient } from '../../testing/test-data';
import { submitForm } from '../../testing/test-links';
import { createTestServer } from '../../testing/test-server';
import { openTestSocket } from '../../testing/test-socket';
import { buildValidInvitationForms } from '../../testing/valid-forms';
import { FORM_NAMES } from '../pages/invitation/invitation-forms';

const server = await createTestServer();
const populatedEvent = await createPopulatedEvent(server);
const { eventId, callers, owner, groupLinkToken } = populatedEvent;
const { host } = callers;
const declinedLink = await addLinkGuest(server, { eventId, host }, { rsvp: 'declined' });
const snapshot = await createDatabaseSnapshot(server.database);
const participantRows = await server.database.selectFrom('participant').selectAll().execute();

const LINK_TOKENS = {
  sms: callers.link.smsLinkToken,
  shared: callers.link.sharedLinkToken,
  declined: declinedLink.smsLinkToken,
  cohost: callers.cohostLink.smsLinkToken,
  host: (await createLinkClient(server, host.participantId)).smsLinkToken,
  removed: callers.removedLink.smsLinkToken,
  group: groupLinkToken,
};

// Each policy maps every kind of token to the expected HTTP status.
function permitAllLinks(statusCode) {
  const entries = Object.keys(LINK_TOKENS).map((tokenKind) => [tokenKind, statusCode]);
  return { ...Object.fromEntries(entries), removed: 404, group: 404 };
}

const ALL_LINKS = permitAllLinks(303);
const NOT_DECLINED = { ...ALL_LINKS, declined: 403 };
const SMS_LINKS = { ...ALL_LINKS, shared: 403 };
const FORM_POLICIES = {
  rsvp: ALL_LINKS,
  partySize: ALL_LINKS,
  dietaryNeeds: ALL_LINKS,
  scheduleChange: ALL_LINKS,
  name: { ...ALL_LINKS, cohost: 403, host: 403 },
  claim: NOT_DECLINED,
  dish: NOT_DECLINED,
  item: NOT_DECLINED,
  neededItem: NOT_DECLINED,
  smsOptOut: SMS_LINKS,
  smsOptIn: SMS_LINKS,
};

/** The participant's second token is private too: a host must not obtain the SMS link. */
function listPrivateValues(text, presentedToken) {
  return participantRows
    .flatMap((row) => [
      row.phone?.slice(2),
      row.contactName,
      row.dietaryNote,
      row.userId,
      row.smsLinkToken,
      row.sharedLinkToken,
    ])
    .filter((value) => value && value !== presentedToken && text.includes(value))
    .concat(text.match(/555\W01\d\d/g) ?? []);
}

async function collectStatusCodes(sendRequest) {
  const statusCodes = {};
  for (const [tokenKind, token] of Object.entries(LINK_TOKENS)) {
    const { statusCode, headers, body, raw } = await sendRequest(token);
    statusCodes[tokenKind] = statusCode;
    expect(listPrivateValues(JSON.stringify(headers) + body, token), tokenKind).toEqual([]);
    if (raw.req.method === 'POST' && statusCode === 303) await snapshot.restoreTables();
    else expect(await snapshot.listChangedTables(), tokenKind).toEqual([]);
  }
  return statusCodes;
}

test.each([
  ['', 200],
  ['?view=all', 200],
  ['/calendar.ics', 200],
  ['/chat', 303],
  ['/photos', 303],
])('GET /i/:token%s', async (suffix, statusCode) => {
  expect(await collectStatusCodes((token) => server.app.inject(`/i/${token}${suffix}`))).toEqual(
    permitAllLinks(statusCode),
  );
});

test.each(['/j/', '/posters/'])('GET %s:token', async (prefix) => {
  expect(await collectStatusCodes((token) => server.app.inject(`${prefix}${token}`))).toEqual({
    ...permitAllLinks(404),
    group: 200,
  });
});

test.each(FORM_NAMES)('the form %s', async (form) => {
  const fields = { form, ...buildValidInvitationForms(populatedEvent)[form] };
  expect(await collectStatusCodes((token) => submitForm(server, `/i/${token}`, fields))).toEqual(
    FORM_POLICIES[form],
  );
});

test('the page of a guest who declined shows neither guests nor items', async () => {
  async function listContent(token) {
    const { body } = await server.app.inject(`/i/${token}?view=all`);
    return ['Saturday Supper', 'Pies', owner.displayName].filter((text) => body.includes(text));
  }
  expect(await listContent(LINK_TOKENS.sms)).toHaveLength(3);
  expect(await listContent(LINK_TOKENS.declined)).toEqual(['Saturday Supper']);
});

test('the socket sends content to chat members, changes to participants and nothing to others', async () => {
  const { anonymous, removedLink, ...admittedCallers } = { ...callers, declinedLink };
  for (const client of [anonymous, removedLink]) {
    await expect(openTestSocket(server, client, `?eventId=${eventId}`)).rejects.toThrow('401');
  }
  const sockets = {};
  for (const [callerKind, client] of Object.entries(admittedCallers)) {
    sockets[callerKind] = await openTestSocket(server, client, `?eventId=${eventId}`);
  }

  await sendTestMessage(owner, { eventId }, 'Hello');
  await host.callApi('updateEvent', { eventId, body: { name: 'Brunch' } });
  await sockets.host.waitForFrame((frame) => frame.changedResourceTypes?.includes('event'));

  const frameTypes = {};
  for (const [callerKind, { frames, flushFrames }] of Object.entries(sockets)) {
    await flushFrames();
    expect(listPrivateValues(JSON.stringify(frames)), callerKind).toEqual([]);
    frameTypes[callerKind] = ['eventChanged', 'messageAdded'].filter((type) =>
      frames.some((frame) => frame.type === type),
    );
  }
  const allTypes = ['eventChanged', 'messageAdded'];
  expect(frameTypes).toEqual({
    host: allTypes,
    cohost: allTypes,
    going: allTypes,
    pending: allTypes,
    link: allTypes,
    declined: ['eventChanged'],
    declinedLink: ['eventChanged'],
    cohostLink: ['eventChanged'],
    stranger: [],
    removed: [],
    otherEventLink: [],
  });
});
