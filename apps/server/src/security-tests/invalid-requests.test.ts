import { endpoints } from '@potluck/contract/endpoints';
import fastCheck from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { createDatabaseSnapshot } from '../../testing/database-snapshot';
import {
  buildJsonBody,
  jsonTextArbitrary,
  listFields,
  listInvalidJsonTexts,
} from '../../testing/invalid-values';
import { createPopulatedEvent } from '../../testing/populated-event';
import { createTestServer } from '../../testing/test-server';
import { buildValidRequest } from '../../testing/valid-requests';

const server = await createTestServer({ environment: { MAX_WRITES_PER_MINUTE: '1000000' } });
const populatedEvent = await createPopulatedEvent(server);
const otherEvent = await createPopulatedEvent(server);
const snapshot = await createDatabaseSnapshot(server.database);

function listEndpointNames(isMatch) {
  return Object.keys(endpoints).filter((endpointName) => isMatch(endpoints[endpointName]));
}

const BODY_ENDPOINT_NAMES = listEndpointNames(({ bodySchema }) => bodySchema);
const BODY_FIELDS = BODY_ENDPOINT_NAMES.flatMap((endpointName) =>
  listFields(endpoints[endpointName].bodySchema.describe()).map((field) => [endpointName, field]),
);

function sendPermittedRequest(endpointName, overrides) {
  const request = { ...buildValidRequest(endpointName, populatedEvent), ...overrides };
  const { host, going } = populatedEvent.callers;
  const client = endpointName === 'linkParticipantToAccount' ? going : host;
  return client.sendRequest(endpointName, request);
}

function replaceBodyField(endpointName, path, jsonText) {
  return {
    headers: { 'content-type': 'application/json' },
    body: buildJsonBody(buildValidRequest(endpointName, populatedEvent).body, path, jsonText),
  };
}

async function expectRefusal(endpointName, overrides, expectedStatusCode) {
  const { statusCode, body } = await sendPermittedRequest(endpointName, overrides);
  const label = `${endpointName} ${JSON.stringify(overrides).slice(0, 300)}`;
  expect(statusCode, label).toBe(expectedStatusCode);
  expect(Object.keys(body), label).toEqual(['code', 'message', 'details']);
}

afterEach(async () => {
  const changedTables = await snapshot.listChangedTables();
  await snapshot.restoreTables();
  expect(changedTables).toEqual([]);
});

test('every body field refuses wrong types, absence, unstorable text, extremes and nesting', async () => {
  for (const [endpointName, field] of BODY_FIELDS) {
    await Promise.all(
      listInvalidJsonTexts(field).map((jsonText) =>
        expectRefusal(endpointName, replaceBodyField(endpointName, field.path, jsonText), 400),
      ),
    );
  }
});

test('a random value in any body field is accepted, or refused without an effect', async () => {
  const property = fastCheck.asyncProperty(
    fastCheck.noBias(fastCheck.constantFrom(...BODY_FIELDS)),
    jsonTextArbitrary,
    async ([endpointName, { path }], jsonText) => {
      const overrides = replaceBodyField(endpointName, path, jsonText);
      const { statusCode } = await sendPermittedRequest(endpointName, overrides);
      expect(statusCode).toBeLessThan(500);
      if (statusCode === 200) await snapshot.restoreTables();
      else expect(await snapshot.listChangedTables()).toEqual([]);
    },
  );
  await fastCheck.assert(property, { seed: 7, numRuns: 200 });
});

test('an extra key never reaches the database, even with the name of a column', async () => {
  const extraValue = 'eeeeeeee-eeee-4eee-8eee-eeeeeeeeeeee';
  const columnNames = (await server.database.introspection.getTables())
    .flatMap(({ columns }) => columns)
    .map(({ name }) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()));
  expect(columnNames).toContain('avatarId');
  for (const endpointName of BODY_ENDPOINT_NAMES) {
    const { fields } = endpoints[endpointName].bodySchema;
    const extraKeys = [...columnNames, 'a\0b'].filter((name) => !(name in fields));
    const body = {
      ...Object.fromEntries(extraKeys.map((key) => [key, extraValue])),
      ...buildValidRequest(endpointName, populatedEvent).body,
    };
    expect((await sendPermittedRequest(endpointName, { body })).statusCode, endpointName).toBe(200);
    expect(await snapshot.listTablesContaining(extraValue), endpointName).toEqual([]);
    await snapshot.restoreTables();
  }
});

test('every query parameter refuses invalid values', async () => {
  for (const endpointName of listEndpointNames(({ querySchema }) => querySchema)) {
    for (const name of Object.keys(endpoints[endpointName].querySchema.fields)) {
      // `syncToken` is opaque text, and an unknown one returns the whole list.
      const invalidIntegers =
        name === 'syncToken' ? [] : ['text', '-1', '0.5', '1e999', '9'.repeat(30)];
      for (const value of ['\0', 'a'.repeat(65), ...invalidIntegers]) {
        await expectRefusal(endpointName, { query: { [name]: value } }, 400);
      }
    }
  }
});

test('every path parameter refuses a malformed id and an id of another event', async () => {
  const otherIds = { ...otherEvent, participantId: otherEvent.owner.participantId };
  for (const [endpointName, { path }] of Object.entries(endpoints)) {
    for (const [, name] of path.matchAll(/:(\w+)/g)) {
      for (const value of [otherIds[name], '\0', "' or 1=1 --", '../..', '1e999']) {
        await expectRefusal(endpointName, { [name]: value }, 404);
      }
    }
  }
});

test.each([
  ['createEvent', ['id'], otherEvent.eventId, 409],
  ['copyEvent', ['id'], otherEvent.eventId, 409],
  ['sendMessage', ['id'], otherEvent.messageId, 409],
  ['createItem', ['id'], otherEvent.itemId, 409],
  ['createItems', ['items', 0, 'id'], otherEvent.itemId, 409],
  ['resizeItems', ['items', 0, 'id'], otherEvent.itemId, 404],
  ['removeParticipants', ['participantIds', 0], otherEvent.owner.participantId, 404],
  ['sendReminders', ['participantId'], otherEvent.callers.pending.participantId, 404],
  ['linkParticipantToAccount', ['participantId'], otherEvent.nameOnlyGuest.participantId, 404],
  ['createReport', ['targetId'], otherEvent.messageId, 404],
])('%s refuses an id of another event at %j', async (endpointName, path, id, statusCode) => {
  await expectRefusal(endpointName, replaceBodyField(endpointName, path, `"${id}"`), statusCode);
});

test('a refused join by a participant leaves the event version unchanged', async () => {
  const overrides = replaceBodyField('joinEventWithAccount', ['rsvp'], '"declined"');
  await expectRefusal('joinEventWithAccount', overrides, 403);
});

test('an upload refuses a body that is not a complete multipart form with a file', async () => {
  const partHeader = '--b\r\nContent-Disposition: form-data; name="file"';
  for (const endpointName of listEndpointNames(({ isUpload }) => isUpload)) {
    for (const [contentType, body] of [
      ['application/json', '{"file":"a"}'],
      ['image/jpeg', 'a'],
      ['multipart/form-data', 'a'],
      ['multipart/form-data; boundary=b', ''],
      ['multipart/form-data; boundary=b', `${partHeader}\r\n\r\na\r\n--b--\r\n`],
      ['multipart/form-data; boundary=b', `${partHeader}; filename="a.jpg"\r\n\r\na`],
    ]) {
      await expectRefusal(endpointName, { headers: { 'content-type': contentType }, body }, 400);
    }
  }
});

test('an idempotency key of another endpoint returns its first response', async () => {
  const headers = { 'idempotency-key': 'used-key' };
  const { body: firstResponse } = await sendPermittedRequest('updateEvent', { headers });
  for (const endpointName of ['sendMessage', 'uploadPhoto', 'createInvitations', 'createItem']) {
    expect((await sendPermittedRequest(endpointName, { headers })).body).toEqual(firstResponse);
  }
  await snapshot.restoreTables();
});
