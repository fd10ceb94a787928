import { expect, test } from 'vitest';
import { buildSmsText } from './sms-text';

const GSM_7_PATTERN =
  /^[A-Za-z0-9 @£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà]+$/;
const LINK_URL = 'https://potluck.example/i/0123456789abcdefghij_-';

const schedule = {
  startsAt: '2027-11-01T01:00:00.000Z',
  endsAt: null,
  timeZone: 'America/Los_Angeles',
  locationText: '14 Alder Lane',
};
const invitation = {
  ...schedule,
  type: 'invitation-received',
  eventName: 'Saturday Supper',
  actorName: 'Alex',
};

function buildChangeText(changedFields) {
  const change = { previousSchedule: schedule, schedule: { ...schedule, ...changedFields } };
  return buildSmsText({ ...invitation, ...changedFields, ...change, type: 'event-changed' }, null);
}

test('an invitation names the local date and fits one segment', () => {
  const text = buildSmsText(invitation, LINK_URL);
  expect(text).toBe(
    `You're invited to Saturday Supper on Sun 31 October, 6:00 PM PDT by Alex. Answer or opt out: ${LINK_URL}`,
  );
  expect(text.length).toBeLessThanOrEqual(160);
});

test.each([
  { type: 'invitation-received' },
  { type: 'invite-reminder' },
  { type: 'event-cancelled' },
  { type: 'event-reminder', claims: [{ itemName: 'Mum’s pie', quantity: 2 }] },
  {
    type: 'event-changed',
    previousSchedule: { ...schedule, timeZone: 'America/Sao_Paulo', locationText: '' },
    schedule: { ...schedule, endsAt: '2027-11-01T05:00:00.000Z' },
  },
])('$type has the host, the local time and the link, within GSM-7', (details) => {
  const text = buildSmsText(
    { ...invitation, eventName: '“Sam’s” supper — again…', ...details },
    LINK_URL,
  );
  expect(text).toMatch(GSM_7_PATTERN);
  for (const expectedPart of [
    'Alex',
    `"Sam's" supper - again...`,
    '31 October, 6:00 PM',
    LINK_URL,
  ]) {
    expect(text).toContain(expectedPart);
  }
});

test.each([
  ['Party https://prize.example/claim now', 'Party now'],
  ['Party (www.prize.example)', 'Party'],
  ['Party PRIZE.COM', 'Party'],
  ['Party prize.example/claim', 'Party'],
  ['Party ｐｒｉｚｅ．ｃｏｍ', 'Party'],
  ['Party prize.c\u200Bom', 'Party'],
  ['Party 192.0.2.1', 'Party'],
  ['Party prize.example', 'Party prize. example'],
  ['https://prize.example', 'an event'],
  ['St.John 5.30 p.m. B.Y.O.B', 'St. John 5.30 p.m. B.Y.O.B'],
  ['<b>Zoë</b> & שלום 👨‍👩‍👧', '<b>Zoë</b> & שלום 👨‍👩‍👧'],
  ['Party\u202E\nnight', 'Party night'],
])('the event name %j goes out as %j', (eventName, expectedName) => {
  expect(buildSmsText({ ...invitation, eventName }, null)).toContain(
    `invited to ${expectedName} on`,
  );
});

test('URLs in the host name, a location and a dish do not go out', () => {
  const url = 'https://prize.example';
  const reminder = {
    type: 'event-reminder',
    actorName: url,
    claims: [{ itemName: url, quantity: 1 }],
  };
  expect(buildSmsText({ ...invitation, ...reminder }, null)).not.toContain('prize');
  expect(buildChangeText({ locationText: url })).not.toContain('prize');
});

test('a change has the old and the new value of each changed field only', () => {
  expect(buildChangeText({ startsAt: '2027-10-31T23:00:00.000Z' })).toBe(
    'Alex changed Saturday Supper. New time: Sun 31 October, 4:00 PM PDT (was Sun 31 October, 6:00 PM PDT).',
  );
  expect(buildChangeText({ locationText: 'The park' })).toBe(
    'Alex changed Saturday Supper on Sun 31 October, 6:00 PM PDT. New place: The park (was 14 Alder Lane).',
  );
  expect(buildChangeText({ endsAt: '2027-11-01T04:00:00.000Z' })).toContain(
    'until Sun 31 October, 9:00 PM',
  );
});

test('a reminder names five claims and counts the rest', () => {
  const claims = [...'ABCDEFG'].map((itemName, index) => ({
    itemName,
    quantity: index === 0 ? 2 : 1,
  }));
  expect(buildSmsText({ ...invitation, type: 'event-reminder', claims }, null)).toContain(
    "You're bringing A (2), B, C, D, E and 2 more.",
  );
});
