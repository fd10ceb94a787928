import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { startFakeSmtpServer } from '../../testing/providers/fake-smtp-server';
import { sendTestMessage } from '../../testing/test-chat';
import { createLinkClient, createTestEvent, signInUser } from '../../testing/test-data';
import { uploadTestPhoto } from '../../testing/test-images';
import { buildItemInput } from '../../testing/test-items';
import { enableTestGroupLink, submitForm } from '../../testing/test-links';
import { registerTestDevice } from '../../testing/test-notifications';
import { createTestServer } from '../../testing/test-server';
import { createSmsSender } from '../adapters/create-sms-sender';

const MARKUP = `="'><x>&lt;,;\\/🥧שלום`;
const SINGLE_LINE_FIELDS = [
  'host',
  'guest',
  'contact',
  'event',
  'location',
  'item',
  'dish',
  'note',
];
const MULTILINE_FIELDS = ['description', 'message'];

function buildTexts(fieldNames, lineBreak) {
  return Object.fromEntries(fieldNames.map((name) => [name, `${MARKUP}${lineBreak}Bcc:${name}`]));
}

const typed = buildTexts([...SINGLE_LINE_FIELDS, ...MULTILINE_FIELDS], '\r\n');
const stored = {
  ...buildTexts(SINGLE_LINE_FIELDS, ' '),
  ...buildTexts(MULTILINE_FIELDS, '\n'),
  unit: '="><x>🥧ש unit',
};

const smtp = await startFakeSmtpServer();
const server = await createTestServer({ smsSender: createSmsSender(smtp.environment) });
afterAll(() => smtp.close());

const { eventId, host } = await createTestEvent(server, {
  host: await signInUser(server, typed.host),
  name: typed.event,
  description: typed.description,
});
await registerTestDevice(host);
const { invitationResults } = await host.callApi('createInvitations', {
  eventId,
  body: {
    invitees: [{ phone: '+12025550143', contactName: typed.contact, displayName: typed.guest }],
  },
});
await host.callApi('updateEvent', { eventId, body: { locationText: typed.location } });
const guest = await createLinkClient(server, invitationResults[0].participantId);
const item = buildItemInput({ name: typed.item, unit: stored.unit.replace(' ', '\n') });
await guest.callApi('setRsvp', { eventId, body: { rsvp: 'going', dietaryNote: typed.note } });
await guest.callApi('createItem', { eventId, body: item });
await guest.callApi('setItemClaim', {
  eventId,
  itemId: item.id,
  body: { quantity: 2, dishName: typed.dish },
});
await sendTestMessage(guest, { eventId }, typed.message);
await uploadTestPhoto(guest, eventId);
const groupLinkToken = await enableTestGroupLink({ eventId, host });
await server.runPendingJobs();

function listFieldsIn(text) {
  return Object.keys(stored).filter((name) => text.includes(stored[name]));
}

function listFieldsInHtml(html) {
  expect(html).not.toMatch(/<x|"'>/);
  return listFieldsIn(
    html.replaceAll('&lt;', '<').replaceAll('&quot;', '"').replaceAll('&amp;', '&'),
  );
}

test('the API returns every field unchanged but for its line breaks', async () => {
  expect(await host.callApi('getEvent', { eventId })).toMatchObject({
    event: { name: stored.event, description: stored.description, locationText: stored.location },
    participants: [
      { displayName: stored.host },
      { displayName: stored.guest, contactName: stored.contact, dietaryNote: stored.note },
    ],
    items: [{ name: stored.item, unit: stored.unit, claims: [{ dishName: stored.dish }] }],
  });
  expect((await host.callApi('listMessages', { eventId })).messages).toMatchObject([
    { body: stored.message, authorName: stored.guest },
  ]);
});

test.each([
  [
    'invitation',
    `/i/${guest.smsLinkToken}`,
    'host guest event location item dish note description unit',
  ],
  [
    'dish form',
    `/i/${guest.smsLinkToken}?edit=${item.id}`,
    'host guest event location item dish note description',
  ],
  ['group link', `/j/${groupLinkToken}`, 'host event description'],
  ['poster', `/posters/${groupLinkToken}`, 'host event'],
  ['dish cards', `/api/events/${eventId}/dish-cards.html`, 'guest event dish'],
  [
    'checklist',
    `/api/events/${eventId}/checklist.html`,
    'host guest event location item dish note unit',
  ],
])('the %s page shows its fields as text', async (_pageName, url, expectedFields) => {
  const { body } = await server.app.inject({
    url,
    headers: url.startsWith('/api/') ? host.credentialHeaders : {},
  });
  expect(listFieldsInHtml(body).join(' ')).toBe(expectedFields);
});

test('a refused form repeats the typed value as text', async () => {
  const fields = { form: 'item', name: stored.contact, quantityNeeded: MARKUP };
  const { body } = await submitForm(server, `/i/${guest.smsLinkToken}`, fields);
  expect(listFieldsInHtml(body)).toContain('contact');
});

test('an SMS over SMTP has the fields in one line of its body, and in no header', () => {
  const fieldLists = smtp.acceptedMails.map(({ text }) => listFieldsIn(text).join(' '));
  expect(fieldLists.toSorted()).toEqual(['host event', 'host event location']);
  for (const { recipients, headers, text, html } of smtp.acceptedMails) {
    expect(recipients).toEqual(['12025550143@sms.example']);
    expect(JSON.stringify(headers)).not.toMatch(/"bcc|bcc:|<x|=\?utf/i);
    expect(text.trim()).not.toContain('\n');
    expect(html).toBeUndefined();
  }
});

test('a push has the fields unchanged', () => {
  expect(server.pushSender.sentMessages).toMatchObject([
    { title: stored.event, body: `${stored.guest} is going.` },
    { title: stored.event, body: `${stored.guest}: ${stored.message}` },
  ]);
});

test('the calendar file has each field in one property', async () => {
  const calendar = (await host.callApi('getCalendarFile', { eventId })).toString();
  const escapeText = (text) => text.replace(/[\\;,]/g, '\\$&').replaceAll('\n', '\\n');
  const lines = calendar.replaceAll('\r\n ', '').split(/[\r\n]+/);
  expect(lines.filter((line) => line.includes('Bcc:'))).toEqual([
    `SUMMARY:${escapeText(stored.event)}`,
    `LOCATION:${escapeText(stored.location)}`,
    `DESCRIPTION:${escapeText(stored.description)}`,
  ]);
});

test('the CSV export has each field in one cell that is not a formula', async () => {
  const csv = (await host.callApi('getCsvExport', { eventId })).toString();
  const { data: rows } = Papa.parse(csv, { delimiter: ',' });
  const expectedFields = ['host', 'guest', 'contact', 'note', 'item', 'dish', 'unit'];
  expect(new Set(rows.flat().filter((cell) => cell.includes('<x>')))).toEqual(
    new Set(expectedFields.map((name) => `'${stored[name]}`)),
  );
});

test('a ZIP entry is named without path syntax', async () => {
  const entries = unzipSync(await host.callApi('getPhotoArchive', { eventId }));
  expect(Object.keys(entries)).toEqual(["001 = ' x &lt;,; 🥧שלום Bcc guest.jpg"]);
});
