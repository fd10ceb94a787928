import { randomUUID } from 'node:crypto';
import { COVER_THEMES } from '@potluck/domain/cover-theme';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addLinkGuest, createTestEvent } from '../../../testing/test-data';
import { createTestItem } from '../../../testing/test-items';
import { enableTestGroupLink } from '../../../testing/test-links';
import { listGuests } from '../../../testing/test-participants';
import { createTestServer, TEST_PUBLIC_URL } from '../../../testing/test-server';

const ANDROID_FINGERPRINT = Array(32).fill('AB').join(':');
const server = await createTestServer({
  environment: {
    IOS_APP_ID: 'ABCDE12345.app.potluck.mobile',
    ANDROID_PACKAGE_NAME: 'app.potluck.mobile',
    ANDROID_CERTIFICATE_FINGERPRINTS: ANDROID_FINGERPRINT,
  },
});

function fetchPage({ smsLinkToken }, headers = {}) {
  return server.app.inject({ url: `/i/${smsLinkToken}`, headers });
}

function createClaimedItem(guest, { eventId }, name) {
  return createTestItem(guest, { eventId }, { name, quantityNeeded: 2, claimQuantity: 1 });
}

test('without food on the list, the form for dietary needs appears only on request', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
  expect((await fetchPage(guest)).body).not.toContain('Diets and allergies');
  expect((await fetchPage(guest)).body).toContain('href="?view=diet#dietaryNeeds"');
  expect((await server.app.inject(`/i/${guest.smsLinkToken}?view=diet`)).body).toContain(
    'Diets and allergies',
  );

  await guest.callApi('setRsvp', {
    ...testEvent,
    body: { rsvp: 'going', dietaryNeedCounts: { peanut: 1 } },
  });
  expect((await fetchPage(guest)).body).toContain('1 peanut allergy');
});

test('a right-to-left name is isolated in the list of guests', async () => {
  const testEvent = await createTestEvent(server);
  const viewer = await addLinkGuest(server, testEvent);
  const guest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
  await guest.callApi('renameParticipant', { ...testEvent, body: { displayName: 'نور' } });
  expect((await fetchPage(viewer)).body).toContain('</bdi>, <bdi>نور</bdi>');
});

test('HEAD and GET on the link and on every link in its page change nothing', async () => {
  const testEvent = await createTestEvent(server);
  const guest = await addLinkGuest(server, testEvent);
  await createClaimedItem(guest, testEvent, 'Pies');
  const initialDetail = await testEvent.host.callApi('getEvent', testEvent);
  const pageUrl = new URL(`/i/${guest.smsLinkToken}`, TEST_PUBLIC_URL);
  const linkedUrls = [...(await fetchPage(guest)).body.matchAll(/(?:href|action)="([^"]*)"/g)]
    .map(([, reference]) => new URL(reference, pageUrl))
    .filter(({ origin }) => origin === TEST_PUBLIC_URL);
  expect(linkedUrls.map(({ pathname }) => pathname)).toContain(`${pageUrl.pathname}/chat`);

  const formUrls = ['?form=rsvp&rsvp=going', '?form=smsOptOut'].map(
    (query) => new URL(query, pageUrl),
  );
  for (const url of new Set(
    [pageUrl, ...linkedUrls, ...formUrls].map(({ pathname, search }) => pathname + search),
  )) {
    for (const method of ['HEAD', 'GET']) {
      expect((await server.app.inject({ method, url })).statusCode).toBeLessThan(500);
    }
  }

  expect(await testEvent.host.callApi('getEvent', testEvent)).toEqual(initialDetail);
  expect(await listGuests(testEvent)).toMatchObject([{ rsvp: 'pending' }]);
  expect((await fetchPage(guest)).body).toContain('Stop texting me');
});

test('the page is private, and its policy admits only its own inline sources', async () => {
  const { headers, cookies } = await fetchPage(
    await addLinkGuest(server, await createTestEvent(server)),
  );
  expect(headers).toMatchObject({
    'x-robots-tag': 'noindex',
    'referrer-policy': 'same-origin',
    'cache-control': 'no-store',
  });
  expect(headers['content-security-policy']).toMatch(/^default-src 'none'; style-src 'sha256-/);
  expect(headers['content-security-policy']).not.toContain('unsafe');
  expect(cookies).toMatchObject([{ httpOnly: true, secure: true, sameSite: 'Lax' }]);
});

test("the page has no other guest's number, contact name, note or token", async () => {
  const testEvent = await createTestEvent(server);
  const otherGuest = await addLinkGuest(server, testEvent, { displayName: 'Noor' });
  await otherGuest.callApi('setRsvp', {
    ...testEvent,
    body: { rsvp: 'going', dietaryNote: 'Private note' },
  });
  const groupLinkToken = await enableTestGroupLink(testEvent);
  const guest = await addLinkGuest(server, testEvent);

  const { body } = await server.app.inject(`/i/${guest.sharedLinkToken}`);

  expect(body).toContain('Noor');
  const { phone, smsLinkToken, sharedLinkToken } = otherGuest;
  for (const secret of [
    phone.slice(2),
    smsLinkToken,
    sharedLinkToken,
    guest.smsLinkToken,
    groupLinkToken,
    '(contact)',
    'Private note',
  ]) {
    expect(body).not.toContain(secret);
  }
});

test('the preview has the name, the local date and the cover, and no address or guest', async () => {
  const testEvent = await createTestEvent(server, {
    startsAt: '2027-11-01T01:00:00Z',
    timeZone: 'America/Los_Angeles',
    coverTheme: 'citrus',
  });
  const { body } = await fetchPage(await addLinkGuest(server, testEvent), {
    'accept-language': 'en-GB,en;q=0.9',
  });
  const [head] = body.split('<style>');
  expect(head).toContain('property="og:title" content="Saturday Supper"');
  expect(head).toMatch(/property="og:description" content="Sunday,? 31 October/);
  expect(head).toContain(`property="og:image" content="${TEST_PUBLIC_URL}/covers/citrus.jpg"`);
  expect(head).not.toMatch(/Alder|Iris|Alex/);
});

test('every preview image is at least 900 pixels wide and under 600 kB', async () => {
  for (const theme of COVER_THEMES) {
    const { rawPayload } = await server.app.inject(`/covers/${theme}.jpg`);
    expect(rawPayload.length).toBeLessThan(600_000);
    expect((await sharp(rawPayload).metadata()).width).toBeGreaterThanOrEqual(900);
  }
});

test('a page with 300 guests, 500 items and a long description weighs at most 20 kB', async () => {
  const description = Array.from({ length: 54 }, () => randomUUID()).join(' ');
  const testEvent = await createTestEvent(server, { description, coverTheme: 'harvest' });
  const invitees = Array.from({ length: 300 }, () => ({ displayName: randomUUID() }));
  await testEvent.host.callApi('createInvitations', { ...testEvent, body: { invitees } });
  await server.database
    .updateTable('participant')
    .set({ rsvp: 'going' })
    .where('eventId', '=', testEvent.eventId)
    .execute();
  const items = Array.from({ length: 500 }, () => ({
    id: randomUUID(),
    name: randomUUID(),
    category: 'food',
    quantityNeeded: 1,
  }));
  await testEvent.host.callApi('createItems', { ...testEvent, body: { items } });

  const response = await fetchPage(await addLinkGuest(server, testEvent, { rsvp: 'going' }), {
    'accept-encoding': 'gzip, deflate, br',
  });

  expect(response.statusCode).toBe(200);
  expect(response.rawPayload.length).toBeLessThanOrEqual(20_000);
});

test("markup in users' text stays text, and only web addresses become links", async () => {
  const markup = `"><img src=x onerror='alert(1)'> שלום`;
  const description = `${markup} javascript:alert(1) https://example.com/menu`;
  const testEvent = await createTestEvent(server, {
    name: markup,
    locationText: markup,
    description,
  });
  const guest = await addLinkGuest(server, testEvent, { displayName: markup, rsvp: 'going' });
  await createClaimedItem(guest, testEvent, markup);

  const { body } = await fetchPage(guest, { 'accept-language': '*, <invalid>' });

  expect(body).not.toMatch(/<img|href="javascript/);
  expect(body).toContain(`&quot;>&lt;img src=x onerror='alert(1)'> שלום`);
  expect(body).toContain('<a href="https://example.com/menu"');
});

test.each([
  ['Happening now', 200, () => server.clock.advanceTime({ days: 7 })],
  ['This event has ended', 200, () => server.clock.advanceTime({ days: 8 })],
  ['This event was cancelled', 200, (params) => params.host.callApi('cancelEvent', params)],
  [
    'This link no longer works',
    404,
    (params) => params.host.callApi('revokePersonalLinks', params),
  ],
  ['This link no longer works', 404, (params) => params.host.callApi('removeParticipant', params)],
])(
  '"%s" replaces the RSVP buttons, with status %i',
  async (expectedText, expectedStatus, changeState) => {
    const testEvent = await createTestEvent(server);
    const guest = await addLinkGuest(server, testEvent);
    await changeState({ ...testEvent, participantId: guest.participantId });

    const { statusCode, body } = await fetchPage(guest);

    expect(statusCode).toBe(expectedStatus);
    expect(body).toContain(expectedText);
    expect(body).not.toContain('name="rsvp"');
  },
);

test('punctuation that was copied with the link is ignored', async () => {
  const { smsLinkToken } = await addLinkGuest(server, await createTestEvent(server));
  expect((await server.app.inject(`/i/${smsLinkToken}).`)).body).toContain('Can you come?');
});

test('the calendar file is served without a cookie and holds no token', async () => {
  const { smsLinkToken } = await addLinkGuest(server, await createTestEvent(server));
  const { body } = await server.app.inject(`/i/${smsLinkToken}/calendar.ics`);
  expect(body).toContain('SUMMARY:Saturday Supper');
  expect(body).not.toContain(smsLinkToken);
});

test('the association files come from the configuration', async () => {
  const appleResponse = await server.app.inject('/.well-known/apple-app-site-association');
  expect(appleResponse.json().applinks.details).toMatchObject([
    { appIDs: ['ABCDE12345.app.potluck.mobile'] },
  ]);
  const androidResponse = await server.app.inject('/.well-known/assetlinks.json');
  expect(androidResponse.json()).toMatchObject([
    {
      target: {
        package_name: 'app.potluck.mobile',
        sha256_cert_fingerprints: [ANDROID_FINGERPRINT],
      },
    },
  ]);
});
