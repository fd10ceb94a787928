import { CREDENTIAL_REVOKED_CLOSE_CODE } from '@potluck/contract/socket';
import { expect, test } from 'vitest';
import { createTestClient } from '../../../testing/test-client';
import {
  addLinkGuest,
  createTestEvent,
  generatePhone,
  signInUser,
} from '../../../testing/test-data';
import { createTestServer, TEST_PUBLIC_URL } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';
import { getLinkCookieName } from '../../infrastructure/http/credential-cookies';

const server = await createTestServer();

async function signInBrowser(cookie = '') {
  const phone = generatePhone();
  await server.anonymous.callApi('requestCode', { body: { phone } });
  const { headers } = await server.anonymous.sendRequest('verifyCode', {
    body: { phone, code: server.smsSender.findLatestSignInCode(phone) },
    headers: { origin: TEST_PUBLIC_URL, cookie },
  });
  return headers['set-cookie'];
}

test('signing out revokes that session and closes its socket; signing out everywhere revokes all', async () => {
  const firstDevice = await signInUser(server);
  const secondDevice = await signInUser(server, 'Alex', firstDevice.phone);
  const thirdDevice = await signInUser(server, 'Alex', firstDevice.phone);
  const { closeCode } = await openTestSocket(server, firstDevice);

  await firstDevice.callApi('signOut');
  expect(await firstDevice.getOutcome('getProfile')).toBe('UNAUTHENTICATED');
  expect(await closeCode).toBe(CREDENTIAL_REVOKED_CLOSE_CODE);
  expect(await thirdDevice.getOutcome('getProfile')).toBe('OK');

  await secondDevice.callApi('signOutEverywhere');
  expect(await thirdDevice.getOutcome('getProfile')).toBe('UNAUTHENTICATED');
});

test('a token with another subject or no signature is refused', async () => {
  const [user, otherUser] = [await signInUser(server), await signInUser(server)];
  const [header, payload, signature] = user.token.split('.');
  const unsignedHeader = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const token of [
    `${header}.${otherUser.token.split('.')[1]}.${signature}`,
    `${unsignedHeader}.${payload}.`,
    'text',
  ]) {
    expect(
      await server.anonymous.getOutcome('getProfile', {
        headers: { authorization: `Bearer ${token}` },
      }),
    ).toBe('UNAUTHENTICATED');
  }
});

test('the session cookie is HttpOnly and needs a matching Origin on writes and on the socket', async () => {
  const setCookieHeader = await signInBrowser();
  expect(setCookieHeader).toMatch(/^__Host-.*Path=\/; HttpOnly; Secure; SameSite=Lax/);
  const cookie = setCookieHeader.split(';')[0];
  const body = { displayName: 'Mei' };

  for (const originHeader of [{}, { origin: 'https://other.example' }, { origin: 'null' }]) {
    const client = createTestClient(server.app, { cookie, ...originHeader });
    expect(await client.getOutcome('getProfile')).toBe('OK');
    expect(await client.getOutcome('updateProfile', { body })).toBe('ORIGIN_NOT_ALLOWED');
    await expect(openTestSocket(server, client)).rejects.toThrow('403');
  }
  const sameOriginClient = createTestClient(server.app, { cookie, origin: TEST_PUBLIC_URL });
  expect(await sameOriginClient.getOutcome('updateProfile', { body })).toBe('OK');
  await openTestSocket(server, sameOriginClient);
});

test('signing in again in one browser revokes the session that it replaces', async () => {
  const [cookie] = (await signInBrowser()).split(';');
  await signInBrowser(cookie);
  expect(await server.anonymous.getOutcome('getProfile', { headers: { cookie } })).toBe(
    'UNAUTHENTICATED',
  );
});

test.each(['signOut', 'signOutEverywhere'])(
  "%s clears the cookies of the account's own links and keeps another guest's",
  async (endpointName) => {
    const [ownEvent, otherEvent] = [await createTestEvent(server), await createTestEvent(server)];
    const ownLink = await addLinkGuest(server, ownEvent);
    const otherLink = await addLinkGuest(server, otherEvent);
    const user = await signInUser(server, 'Iris', ownLink.phone);
    const ownCookieName = `__Host-${getLinkCookieName(ownEvent.eventId)}`;
    const otherCookieName = `__Host-${getLinkCookieName(otherEvent.eventId)}`;
    const cookie = `${ownCookieName}=${ownLink.smsLinkToken}; ${otherCookieName}=${otherLink.smsLinkToken}`;

    const { headers } = await user.sendRequest(endpointName, { headers: { cookie } });
    expect(headers['set-cookie']).toEqual([
      expect.stringContaining('potluck_session=;'),
      expect.stringContaining(`${ownCookieName}=;`),
    ]);
  },
);

test('a request meant for another principal is refused', async () => {
  const [user, otherUser] = [await signInUser(server), await signInUser(server)];
  const headers = { 'x-expected-principal': `session:${otherUser.userId}` };
  expect(await user.getOutcome('getProfile', { headers })).toBe('UNAUTHENTICATED');
  expect(await otherUser.getOutcome('getProfile', { headers })).toBe('OK');
});

test('a session makes 600 writes a minute, and can still read after that', async () => {
  const user = await signInUser(server);
  for (let writeCount = 1; writeCount < 600; writeCount += 1) {
    expect(await user.getOutcome('updateProfile', { body: { displayName: '' } })).toBe(
      'INVALID_INPUT',
    );
  }
  const { body, headers } = await user.sendRequest('updateProfile', {
    body: { displayName: 'Mei' },
  });
  expect(body.details).toMatchObject({ limitName: 'writesPerMinute', limit: 600 });
  expect(headers).toHaveProperty('retry-after');
  expect(await user.getOutcome('getProfile')).toBe('OK');
});

test('an invitation links to the account that signs in with its number', async () => {
  const testEvent = await createTestEvent(server);
  const linkGuest = await addLinkGuest(server, testEvent, { rsvp: 'maybe' });
  const user = await signInUser(server, 'Iris Novak', linkGuest.phone);
  expect(await user.callApi('getEvent', testEvent)).toMatchObject({
    viewerParticipantId: linkGuest.participantId,
    viewer: { rsvp: 'maybe' },
  });
});

test("an invitation that races with its number's first sign-in still links", async () => {
  const testEvent = await createTestEvent(server);
  for (let roundIndex = 0; roundIndex < 25; roundIndex += 1) {
    const phone = generatePhone();
    const [, user] = await Promise.all([
      addLinkGuest(server, testEvent, { phone }),
      signInUser(server, 'Iris', phone),
    ]);
    expect(await user.getOutcome('getEvent', testEvent)).toBe('OK');
  }
});

test('a session expires after 90 days without use, and expired records are pruned', async () => {
  const [activeUser, idleUser] = [await signInUser(server), await signInUser(server)];
  await signInBrowser();
  server.clock.advanceTime({ days: 90, seconds: -1 });
  expect(await activeUser.getOutcome('getProfile')).toBe('OK');
  server.clock.advanceTime({ seconds: 1 });
  expect(await idleUser.getOutcome('getProfile')).toBe('UNAUTHENTICATED');

  await server.runScheduledTasks();
  expect(await server.database.selectFrom('session').select('userId').execute()).toEqual([
    { userId: activeUser.userId },
  ]);
  expect(await server.database.selectFrom('signInCode').selectAll().execute()).toEqual([]);
  expect(
    await server.database
      .selectFrom('rateLimitCounter')
      .selectAll()
      .where('key', 'like', 'codeRequests%')
      .execute(),
  ).toEqual([]);
});
