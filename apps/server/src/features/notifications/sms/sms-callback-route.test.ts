import { afterAll, expect, test } from 'vitest';
import {
  buildTwilioCallback,
  startFakeTwilioServer,
} from '../../../../testing/providers/fake-twilio-server';
import { addLinkGuest, createTestEvent, generatePhone } from '../../../../testing/test-data';
import { getGuestRow } from '../../../../testing/test-participants';
import { createTestServer, TEST_PUBLIC_URL } from '../../../../testing/test-server';
import { createSmsSender } from '../../../adapters/create-sms-sender';
import { isSmsOptedOut } from './sms-opt-out';

const INBOUND_WEBHOOK_URL = `${TEST_PUBLIC_URL}/api/sms-callbacks`;

const twilio = await startFakeTwilioServer();
const server = await createTestServer({ smsSender: createSmsSender(twilio.environment) });
afterAll(() => twilio.close());

function listForms(phone) {
  return twilio.acceptedForms.filter(({ To }) => To === phone);
}

async function postCallback(url, fields, authToken) {
  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: url.slice(TEST_PUBLIC_URL.length),
    ...buildTwilioCallback(url, fields, authToken),
  });
  return statusCode;
}

async function invitePhone(phone = generatePhone()) {
  const testEvent = await createTestEvent(server);
  const guest = await addLinkGuest(server, testEvent, { phone });
  await server.runPendingJobs();
  return { ...testEvent, phone, getRow: () => getGuestRow(testEvent, guest) };
}

test('a signed failure callback sets the status failed, whatever arrives after it', async () => {
  const { phone, getRow } = await invitePhone();
  const [{ StatusCallback: url }] = listForms(phone);
  const failure = { MessageStatus: 'undelivered', ErrorCode: '30006', To: phone };

  expect(await postCallback(url, failure, 'another-token')).toBe(403);
  expect(await postCallback(url, { MessageStatus: 'queued', To: phone })).toBe(200);
  expect((await getRow()).deliveryStatus).toBe('sent');
  await postCallback(url, failure);
  await postCallback(url, { MessageStatus: 'sent', To: phone });
  expect((await getRow()).deliveryStatus).toBe('failed');
});

test('the late failure of a reminder is refunded once, and does not hide a newer success', async () => {
  const { eventId, host, phone, getRow } = await invitePhone();
  for (const hours of [0, 12]) {
    server.clock.advanceTime({ hours });
    await host.callApi('sendReminders', { eventId, body: {} });
    await server.runPendingJobs();
  }
  const [, { StatusCallback: firstReminderUrl }] = listForms(phone);
  const failure = { MessageStatus: 'undelivered', ErrorCode: '30003', To: phone };
  await Promise.all([
    postCallback(firstReminderUrl, failure),
    postCallback(firstReminderUrl, failure),
  ]);

  expect(await getRow()).toMatchObject({
    deliveryStatus: 'sent',
    reminderCount: 1,
    lastRemindedAt: server.clock.getNow().toISOString(),
  });
});

test('STOP ends the event SMS of every host but not sign-in codes, and START undoes it', async () => {
  const firstInvitation = await invitePhone();
  const { phone } = firstInvitation;
  await postCallback(INBOUND_WEBHOOK_URL, { From: phone, Body: 'Can I stop by at 5?' });
  expect(await isSmsOptedOut(server.database, phone)).toBe(false);

  await postCallback(INBOUND_WEBHOOK_URL, { From: phone, Body: ' Stop ' });
  const secondInvitation = await invitePhone(phone);
  await server.anonymous.callApi('requestCode', { body: { phone } });
  expect(listForms(phone).slice(1)).toMatchObject([
    { Body: expect.stringContaining('sign-in code') },
  ]);
  expect((await firstInvitation.getRow()).deliveryStatus).toBe('optedOut');
  expect((await secondInvitation.getRow()).deliveryStatus).toBe('optedOut');

  await postCallback(INBOUND_WEBHOOK_URL, { From: phone, Body: 'oui', OptOutType: 'START' });
  expect((await firstInvitation.getRow()).deliveryStatus).toBe('sent');
  expect((await secondInvitation.getRow()).deliveryStatus).toBe('none');
  await invitePhone(phone);
  expect(listForms(phone)).toHaveLength(3);
});

test('the error 21610 is remembered as an opt-out, from a response or a callback', async () => {
  const refusedPhone = generatePhone();
  twilio.errorCodeByPhone.set(refusedPhone, 21610);
  const invitations = [await invitePhone(refusedPhone), await invitePhone()];
  const [{ StatusCallback: url, To }] = listForms(invitations[1].phone);
  await postCallback(url, { MessageStatus: 'failed', ErrorCode: '21610', To });

  for (const { phone, getRow } of invitations) {
    expect(await isSmsOptedOut(server.database, phone)).toBe(true);
    expect((await getRow()).deliveryStatus).toBe('optedOut');
  }
});

test('YES undoes STOP, in a callback whose signed URL includes the default port', async () => {
  const phone = generatePhone();
  await postCallback(INBOUND_WEBHOOK_URL, { From: phone, Body: 'STOP' });
  await server.app.inject({
    method: 'POST',
    url: '/api/sms-callbacks',
    ...buildTwilioCallback(`${TEST_PUBLIC_URL}:443/api/sms-callbacks`, {
      From: phone,
      Body: 'Yes',
    }),
  });
  expect(await isSmsOptedOut(server.database, phone)).toBe(false);
});
