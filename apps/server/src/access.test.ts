import { endpoints } from '@potluck/contract/endpoints';
import { expect, test } from 'vitest';
import { createDatabaseSnapshot } from '../testing/database-snapshot';
import { createPopulatedEvent } from '../testing/populated-event';
import { createTestServer } from '../testing/test-server';
import { buildValidRequest } from '../testing/valid-requests';
import { findSerializedSnapshot, parseEventSnapshot } from './features/event-detail/event-snapshot';

const server = await createTestServer();
const populatedEvent = await createPopulatedEvent(server);
const snapshot = await createDatabaseSnapshot(server.database);
const { callers, owner, nameOnlyGuest } = populatedEvent;

function assignStatus(statusCode, callerKinds) {
  return Object.fromEntries(callerKinds.map((callerKind) => [callerKind, statusCode]));
}

// Each policy maps every kind of caller to the expected HTTP status.
const ANYONE = assignStatus(200, Object.keys(callers));
const WITHOUT_SESSION = assignStatus(401, [
  'anonymous',
  'link',
  'cohostLink',
  'otherEventLink',
  'removedLink',
]);
const ACCOUNTS = { ...ANYONE, ...WITHOUT_SESSION };
const OWNER_ONLY = { ...assignStatus(404, Object.keys(callers)), ...WITHOUT_SESSION };
const PARTICIPANTS = {
  ...ANYONE,
  ...assignStatus(401, ['anonymous', 'removedLink']),
  ...assignStatus(404, ['stranger', 'removed', 'otherEventLink']),
};
const NOT_DECLINED = { ...PARTICIPANTS, declined: 403 };
const CHAT_MEMBERS = { ...NOT_DECLINED, cohostLink: 403 };
const HOSTS = { ...CHAT_MEMBERS, ...assignStatus(403, ['pending', 'going', 'link']) };
const HOST_ONLY = { ...HOSTS, cohost: 403 };

const ENDPOINT_POLICIES = {
  getHealth: ANYONE,
  getReadiness: ANYONE,
  getServiceInfo: ANYONE,
  requestCode: ANYONE,
  verifyCode: ANYONE,
  resolvePersonalLink: ANYONE,
  resolveGroupLink: ANYONE,
  joinEventWithName: ANYONE,

  signOut: ACCOUNTS,
  signOutEverywhere: ACCOUNTS,
  getProfile: ACCOUNTS,
  updateProfile: ACCOUNTS,
  deleteProfile: ACCOUNTS,
  uploadAvatar: ACCOUNTS,
  deleteAvatar: ACCOUNTS,
  getOwnAvatar: OWNER_ONLY,
  listNotifications: ACCOUNTS,
  markNotificationsRead: ACCOUNTS,
  registerPushDevice: ACCOUNTS,
  unregisterPushDevice: ACCOUNTS,
  listBlocks: ACCOUNTS,
  deleteBlock: OWNER_ONLY,
  listEvents: ACCOUNTS,
  createEvent: ACCOUNTS,
  listLinkableParticipants: ACCOUNTS,
  linkParticipantToAccount: { ...ACCOUNTS, host: 403, cohost: 403 },
  transferLinkWrites: { ...assignStatus(403, Object.keys(callers)), ...WITHOUT_SESSION, host: 200 },
  joinEventWithAccount: { ...ACCOUNTS, removed: 403 },

  getEvent: PARTICIPANTS,
  getEventPrincipal: PARTICIPANTS,
  getCalendarFile: PARTICIPANTS,
  confirmScheduleChange: PARTICIPANTS,
  setRsvp: PARTICIPANTS,
  renameParticipant: { ...PARTICIPANTS, cohostLink: 403 },
  blockParticipant: { ...PARTICIPANTS, ...WITHOUT_SESSION },

  createItem: NOT_DECLINED,
  setItemClaim: NOT_DECLINED,
  getParticipantAvatar: NOT_DECLINED,

  listMessages: CHAT_MEMBERS,
  sendMessage: CHAT_MEMBERS,
  updateChatState: CHAT_MEMBERS,
  createReport: CHAT_MEMBERS,
  listPhotos: CHAT_MEMBERS,
  uploadPhoto: CHAT_MEMBERS,
  getPhotoFile: CHAT_MEMBERS,
  getPhotoThumbnail: CHAT_MEMBERS,
  getPhotoArchive: CHAT_MEMBERS,

  updateEvent: HOSTS,
  copyEvent: { ...HOSTS, ...WITHOUT_SESSION },
  createInvitations: HOSTS,
  sendReminders: HOSTS,
  correctParticipantPhone: HOSTS,
  removeParticipant: HOSTS,
  removeParticipants: HOSTS,
  mergeGuests: HOSTS,
  getSharedLink: HOSTS,
  revokePersonalLinks: HOSTS,
  getGroupLink: HOSTS,
  enableGroupLink: HOSTS,
  replaceGroupLink: HOSTS,
  disableGroupLink: HOSTS,
  createItems: HOSTS,
  resizeItems: HOSTS,
  updateItem: HOSTS,
  deleteItem: HOSTS,
  deleteMessage: HOSTS,
  deletePhoto: HOSTS,
  getCsvExport: HOSTS,
  getDishCards: HOSTS,
  getHostChecklist: HOSTS,

  setParticipantRole: HOST_ONLY,
  cancelEvent: HOST_ONLY,
  deleteEvent: HOST_ONLY,
};

const linkTokenRows = await server.database
  .selectFrom('participant')
  .select(['smsLinkToken', 'sharedLinkToken'])
  .execute();
const PRIVATE_VALUES = [
  owner.phone.slice(2),
  '(contact)',
  'private dietary note',
  ...linkTokenRows.flatMap(Object.values).filter(Boolean),
];

async function loadEventData() {
  const row = await findSerializedSnapshot(server.database, { eventId: populatedEvent.eventId });
  return row ? { eventVersion: parseEventSnapshot(row.json).eventVersion, json: row.json } : {};
}

const initialEventData = await loadEventData();

/** Reads are cached by version, so a write that keeps the version must keep the data. */
async function expectVersionedWrite() {
  const eventData = await loadEventData();
  if (eventData.eventVersion === initialEventData.eventVersion) {
    expect(eventData).toEqual(initialEventData);
  }
}

/** Also checks that a refusal changes nothing, and that no guest reads a private value. */
async function collectStatusCodes(endpointName, requestOverrides = {}) {
  const statusCodes = {};
  for (const [callerKind, client] of Object.entries(callers)) {
    const { statusCode, body } = await client.sendRequest(endpointName, {
      ...buildValidRequest(endpointName, populatedEvent),
      ...requestOverrides,
    });
    statusCodes[callerKind] = statusCode;

    if (statusCode === 200 && endpoints[endpointName].method !== 'GET') {
      await expectVersionedWrite();
      await snapshot.restoreTables();
    } else expect(await snapshot.listChangedTables(), callerKind).toEqual([]);

    if (callerKind === 'host' || callerKind === 'cohost') continue;
    const responseText = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    expect(
      PRIVATE_VALUES.filter((value) => responseText.includes(value)),
      callerKind,
    ).toEqual([]);
  }
  return statusCodes;
}

test('every endpoint of the contract has a policy', () => {
  expect(Object.keys(ENDPOINT_POLICIES).toSorted()).toEqual(Object.keys(endpoints).toSorted());
});

test.each(Object.entries(ENDPOINT_POLICIES))('%s', async (endpointName, expectedStatusCodes) => {
  expect(await collectStatusCodes(endpointName)).toEqual(expectedStatusCodes);
});

test.each(['setRsvp', 'setItemClaim', 'renameParticipant'])(
  '%s for another participant',
  async (endpointName) => {
    expect(
      await collectStatusCodes(endpointName, { participantId: nameOnlyGuest.participantId }),
    ).toEqual(HOSTS);
  },
);
