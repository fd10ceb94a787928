import { once } from 'node:events';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import fastCheck from 'fast-check';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { createDatabaseSnapshot } from '../../testing/database-snapshot';
import {
  jsonTextArbitrary,
  OUT_OF_RANGE_NUMBERS,
  textArbitrary,
} from '../../testing/invalid-values';
import { addLinkGuest } from '../../testing/test-data';
import { createItemScenario } from '../../testing/test-items';
import { enableTestGroupLink, submitForm } from '../../testing/test-links';
import { createTestServer } from '../../testing/test-server';
import { openTestSocket } from '../../testing/test-socket';
import { buildValidInvitationForms, VALID_JOIN_FORM } from '../../testing/valid-forms';

const server = await createTestServer({ environment: { MAX_WRITES_PER_MINUTE: '1000000' } });
const scenario = await createItemScenario(server);
const otherScenario = await createItemScenario(server);
const invitationPath = `/i/${(await addLinkGuest(server, scenario)).smsLinkToken}`;
const joinPath = `/j/${await enableTestGroupLink(scenario)}`;
const snapshot = await createDatabaseSnapshot(server.database);

const FORM_FIELDS = [
  ...Object.entries(buildValidInvitationForms(scenario)).map(([form, fields]) => ({
    path: invitationPath,
    fields: { form, ...fields },
  })),
  { path: joinPath, fields: VALID_JOIN_FORM },
].flatMap((form) => Object.keys(form.fields).map((name) => ({ ...form, name })));

async function submitFieldValue({ path, fields, name }, value) {
  return (await submitForm(server, path, { ...fields, [name]: value })).statusCode;
}

afterEach(async () => {
  const changedTables = await snapshot.listChangedTables();
  await snapshot.restoreTables();
  expect(changedTables).toEqual([]);
});

test('every form field refuses NUL, excess length, extremes and an id of another event', async () => {
  for (const field of FORM_FIELDS) {
    const { fields, name } = field;
    const invalidNumbers = /^\d+$/.test(fields[name]) ? OUT_OF_RANGE_NUMBERS : [];
    for (const value of ['a\0b', 'a'.repeat(201), ...invalidNumbers]) {
      expect(await submitFieldValue(field, value), `${fields.form} ${name}=${value}`).toBe(400);
    }
    if (name === 'itemId') expect(await submitFieldValue(field, otherScenario.itemId)).toBe(404);
    if (name === 'id') expect(await submitFieldValue(field, otherScenario.itemId)).toBe(409);
  }
});

test('a form with a random, missing or extra field is accepted, or refused without an effect', async () => {
  const property = fastCheck.asyncProperty(
    fastCheck.noBias(fastCheck.constantFrom(...FORM_FIELDS)),
    fastCheck.option(textArbitrary),
    fastCheck.constantFrom(
      'extra',
      'token',
      'participantId',
      'constructor',
      '__proto__',
      'a[b][c]',
    ),
    async ({ path, fields, name }, value, extraName) => {
      const form = new URLSearchParams({ ...fields, [name]: value });
      if (value === null) form.delete(name);
      form.append(extraName, otherScenario.guest.participantId);
      const { statusCode } = await submitForm(server, path, form);
      expect(statusCode).toBeLessThan(500);
      if (statusCode === 303) await snapshot.restoreTables();
      else expect(await snapshot.listChangedTables()).toEqual([]);
    },
  );
  await fastCheck.assert(property, { seed: 7, numRuns: 100 });
});

test('a page refuses a malformed token', async () => {
  for (const prefix of ['/i/', '/j/', '/posters/']) {
    for (const token of ['%00', 'a%00a', '%ED%A0%80', '%', 'a'.repeat(22), 'a'.repeat(5000)]) {
      const { statusCode } = await server.app.inject(`${prefix}${token}`);
      expect([400, 404], `${prefix}${token}`).toContain(statusCode);
    }
  }
});

test('random header and query values give no server error on a page or the API', async () => {
  const property = fastCheck.asyncProperty(
    fastCheck.constantFrom(invitationPath, joinPath, `/api/events/${scenario.eventId}`),
    fastCheck.constantFrom(
      ['accept-language', 'en-'],
      ['accept-encoding', ''],
      ['authorization', 'Bearer e30.e30.'],
      ['authorization', 'Link '],
      ['cookie', '__Host-potluck_session=%'],
      ['cookie', `__Host-potluck_link_${scenario.eventId}=%00`],
    ),
    fastCheck.string(),
    async (path, [headerName, prefix], text) => {
      const { statusCode } = await server.app.inject({
        path,
        query: { saved: [text, text], edit: text, view: '\0' },
        headers: { [headerName]: prefix + text },
      });
      expect(statusCode).toBe(path.startsWith('/api/') ? 401 : 200);
    },
  );
  await fastCheck.assert(property, { seed: 7, numRuns: 100 });
});

test('the socket ignores every frame but a ping', async () => {
  const { socket, frames, flushFrames } = await openTestSocket(server, scenario.guest);
  const frameArbitrary = fastCheck.oneof(jsonTextArbitrary, fastCheck.uint8Array());
  for (const frame of fastCheck.sample(frameArbitrary, { seed: 7, numRuns: 200 })) {
    socket.send(frame.slice(0, 250));
  }
  socket.send(JSON.stringify({ type: 'subscribe', eventId: otherScenario.eventId }));
  socket.send('a'.repeat(1024));
  await flushFrames();
  expect(frames.filter(({ type }) => type !== 'eventChanged')).toEqual([{ type: 'pong' }]);
});

test.each([
  ['more than 1,024 bytes', Buffer.alloc(1025, 'a')],
  ['an unpaired surrogate', Buffer.from([0xed, 0xa0, 0x80])],
])('a frame with %s closes only its own socket', async (_description, frame) => {
  const { socket, closeCode } = await openTestSocket(server, scenario.guest);
  const otherSocket = await openTestSocket(server, scenario.guest);
  socket.send(frame, { binary: false });
  expect([1006, 1007, 1009]).toContain(await closeCode);
  await otherSocket.flushFrames();
});

test.each(['?eventId=%00', '?eventId=1e999', '?eventId=a&eventId=b'])(
  'the socket refuses the query %s',
  async (queryString) => {
    await expect(openTestSocket(server, scenario.guest, queryString)).rejects.toThrow('400');
  },
);

test.each(['/api/socket', '/api/health', '/api/unknown', '/privacy', '/%'])(
  'an upgrade request to %s that opens no socket has its connection closed',
  async (path) => {
    const connection = connect(Number(new URL(server.address).port), '127.0.0.1');
    onTestFinished(() => connection.destroy());
    await once(connection, 'connect');
    connection.write(
      `GET ${path} HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n`,
    );
    expect(await readText(connection)).toMatch(/^HTTP\/1.1 [24]/);
  },
);
