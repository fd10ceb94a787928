import { expect, test } from 'vitest';
import { addLinkGuest, createTestEvent, signInUser } from '../../../testing/test-data';
import { enableTestGroupLink, submitForm } from '../../../testing/test-links';
import { listGuests } from '../../../testing/test-participants';
import { createTestServer, TEST_PUBLIC_URL } from '../../../testing/test-server';
import { SESSION_COOKIE_NAME } from '../../infrastructure/http/credential-cookies';

const server = await createTestServer();

async function createGroupLink() {
  const testEvent = await createTestEvent(server);
  const token = await enableTestGroupLink(testEvent);
  return { testEvent, url: `/j/${token}`, posterUrl: `/posters/${token}` };
}

function buildCookieHeader({ cookies: [{ name, value }] }) {
  return { cookie: `${name}=${value}` };
}

test('the page and the poster show neither address nor guests, and end with the link', async () => {
  const { testEvent, url, posterUrl } = await createGroupLink();
  await addLinkGuest(server, testEvent, { displayName: 'Iris', rsvp: 'going' });
  for (const path of [url, posterUrl]) {
    const { body } = await server.app.inject(path);
    expect(body).toContain('Saturday Supper');
    expect(body).not.toMatch(/Alder|Iris/);
  }
  await testEvent.host.callApi('disableGroupLink', testEvent);
  for (const path of [url, posterUrl, '/j/%00']) {
    expect(await server.app.inject(path)).toMatchObject({
      statusCode: 404,
      body: expect.stringContaining('This link no longer works'),
    });
  }
});

test('a visitor gets a personal link and is recognized on return', async () => {
  const { testEvent, url } = await createGroupLink();
  const fields = { displayName: ' Sam ', rsvp: 'going' };
  expect((await submitForm(server, url, { ...fields, displayName: ' ' })).body).toContain(
    'Enter your name',
  );

  const response = await submitForm(server, url, fields);
  const [personalPath] = response.headers.location.match(/^\/i\/[\w-]{22}/);
  const headers = buildCookieHeader(response);

  expect((await server.app.inject({ url, headers })).headers.location).toBe(personalPath);
  expect((await submitForm(server, url, fields, headers)).headers.location).toBe(personalPath);
  expect(await listGuests(testEvent)).toMatchObject([{ displayName: 'Sam', rsvp: 'going' }]);
});

test('a browser that opened a personal link is led back to it', async () => {
  const { testEvent, url } = await createGroupLink();
  const personalPath = `/i/${(await addLinkGuest(server, testEvent)).smsLinkToken}`;
  const headers = buildCookieHeader(await server.app.inject(personalPath));
  expect((await server.app.inject({ url, headers })).headers.location).toBe(personalPath);
});

test('a signed-in visitor joins with the account, and no other site can submit the form', async () => {
  const { testEvent, url } = await createGroupLink();
  const cookie = `__Host-${SESSION_COOKIE_NAME}=${(await signInUser(server, 'Mei')).token}`;
  const fields = { rsvp: 'going', displayName: 'Sam' };
  for (const headers of [{ cookie }, {}]) {
    const foreignResponse = await submitForm(server, url, fields, {
      ...headers,
      origin: 'https://other.example',
    });
    expect(foreignResponse.statusCode).toBe(403);
  }

  const response = await submitForm(server, url, fields, { cookie, origin: TEST_PUBLIC_URL });

  expect(response.headers.location).toBe(`/events/${testEvent.eventId}`);
  expect(await listGuests(testEvent)).toMatchObject([
    { displayName: 'Mei', hasAccountActed: true },
  ]);
});
