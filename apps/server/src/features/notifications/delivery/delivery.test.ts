import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  generatePhone,
  signInUser,
} from '../../../../testing/test-data';
import { listPushBodies, registerTestDevice } from '../../../../testing/test-notifications';
import { getGuestRow } from '../../../../testing/test-participants';
import { createTestServer } from '../../../../testing/test-server';
import { MAX_PUSH_DEVICES_PER_USER } from '../push/push-devices';
import { RECEIPT_DELAY_MINUTES } from '../push/push-receipts';
import { pushWorker, SMS_FALLBACK_DELAY_MINUTES } from '../push/push-worker';
import { smsWorker } from '../sms/sms-worker';
import { DELIVERY_TIMEOUT_HOURS } from './delivery-worker';
import { leaseDeliveries, extendLeases, LEASE_SECONDS } from './lease-deliveries';
import { MAX_RETRY_DELAY_SECONDS } from './record-results';

const server = await createTestServer({ environment: { SMS_ALLOWED_REGIONS: 'US' } });
const { smsSender, pushSender } = server;
const listSmsBodies = ({ phone }) => smsSender.listEventSmsBodies(phone);

async function deliverAfter(duration) {
  server.clock.advanceTime(duration);
  await server.runScheduledTasks();
  await server.runPendingJobs();
}

async function inviteUserWithDevices(deviceCount) {
  const testEvent = await createTestEvent(server);
  const user = await signInUser(server, 'Noor');
  const tokens = [];
  while (tokens.length < deviceCount) {
    server.clock.advanceTime({ seconds: 1 });
    tokens.push(await registerTestDevice(user));
  }
  return {
    testEvent,
    tokens,
    guest: await addTestGuest(server, testEvent, { user, rsvp: 'pending' }),
  };
}

async function listDeviceTokens({ userId }) {
  const devices = await server.database
    .selectFrom('pushDevice')
    .select('token')
    .where('userId', '=', userId)
    .orderBy('updatedAt')
    .execute();
  return devices.map(({ token }) => token);
}

describe('SMS', () => {
  test('a refusal and a number outside the allowed regions show the host a failure', async () => {
    const testEvent = await createTestEvent(server);
    const refusedGuest = await addLinkGuest(server, testEvent);
    const foreignGuest = await addLinkGuest(server, testEvent, { phone: '+14165550123' });
    smsSender.failureKindByPhone.set(refusedGuest.phone, 'permanent');
    await server.runPendingJobs();
    for (const guest of [refusedGuest, foreignGuest]) {
      expect(listSmsBodies(guest)).toEqual([]);
      expect((await getGuestRow(testEvent, guest)).deliveryStatus).toBe('failed');
    }
  });

  test('delivery resumes after an outage, and its retries do not use up the daily limit', async () => {
    const testEvent = await createTestEvent(server);
    const guest = await addLinkGuest(server, testEvent);
    smsSender.failureKindByPhone.set(guest.phone, 'retryable');
    for (let attemptCount = 0; attemptCount < 12; attemptCount += 1)
      await deliverAfter({ minutes: 1 });
    expect((await getGuestRow(testEvent, guest)).deliveryStatus).toBe('queued');

    smsSender.failureKindByPhone.clear();
    await deliverAfter({ seconds: MAX_RETRY_DELAY_SECONDS });
    expect(listSmsBodies(guest)).toHaveLength(1);
    expect((await getGuestRow(testEvent, guest)).deliveryStatus).toBe('sent');
  });

  test('an outage that outlasts the delivery timeout becomes a failure', async () => {
    const testEvent = await createTestEvent(server);
    const guest = await addLinkGuest(server, testEvent);
    smsSender.failureKindByPhone.set(guest.phone, 'retryable');
    await deliverAfter({ hours: DELIVERY_TIMEOUT_HOURS });
    expect((await getGuestRow(testEvent, guest)).deliveryStatus).toBe('failed');
  });

  test('two changes arrive in order although the first is retried', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const guest = await addLinkGuest(server, testEvent);
    await server.runPendingJobs();
    smsSender.failureKindByPhone.set(guest.phone, 'retryable');
    await host.callApi('updateEvent', { eventId, body: { locationText: 'The park' } });
    await server.runPendingJobs();
    smsSender.failureKindByPhone.clear();
    await host.callApi('updateEvent', { eventId, body: { locationText: 'The hall' } });
    await server.runPendingJobs();
    await deliverAfter({ seconds: 1 });

    expect(listSmsBodies(guest).slice(1)).toEqual([
      expect.stringContaining('New place: The park'),
      expect.stringContaining('New place: The hall'),
    ]);
  });
});

describe('push', () => {
  test('A signs out and B signs in on the same device: a notification of A does not reach it', async () => {
    const {
      tokens: [token],
      guest,
    } = await inviteUserWithDevices(1);
    await guest.callApi('signOut');
    expect(await listDeviceTokens(guest)).toEqual([]);
    await registerTestDevice(await signInUser(server, 'Sam'), token);
    await server.runPendingJobs();
    expect(listPushBodies(server, token)).toEqual([]);
    expect(listSmsBodies(guest)).toHaveLength(1);
  });

  test('registering a token takes it from an account that did not sign out', async () => {
    const { tokens, guest } = await inviteUserWithDevices(1);
    const nextUser = await signInUser(server, 'Sam');
    await registerTestDevice(nextUser, tokens[0]);
    expect(await listDeviceTokens(guest)).toEqual([]);
    expect(await listDeviceTokens(nextUser)).toEqual(tokens);
  });

  test("unregistering removes the calling session's device and keeps another session's", async () => {
    const { guest } = await inviteUserWithDevices(1);
    const otherToken = await registerTestDevice(await signInUser(server, 'Noor', guest.phone));
    await guest.callApi('unregisterPushDevice');
    expect(await listDeviceTokens(guest)).toEqual([otherToken]);
  });

  test('one device past the limit replaces the oldest', async () => {
    const { tokens, guest } = await inviteUserWithDevices(MAX_PUSH_DEVICES_PER_USER + 1);
    expect(await listDeviceTokens(guest)).toEqual(tokens.slice(1));
  });

  describe.each(['ticketFailureKindByToken', 'receiptFailureKindByToken'])('with %s', (mapName) => {
    test('an unregistered device is deleted, and its notification goes by SMS once', async () => {
      const { tokens, guest } = await inviteUserWithDevices(2);
      for (const token of tokens) pushSender[mapName].set(token, 'deviceNotRegistered');
      await server.runPendingJobs();
      await deliverAfter({ minutes: RECEIPT_DELAY_MINUTES });
      await deliverAfter({ minutes: RECEIPT_DELAY_MINUTES });
      expect(await listDeviceTokens(guest)).toEqual([]);
      expect(listSmsBodies(guest)).toHaveLength(1);
    });

    test('no SMS is sent while another device works', async () => {
      const { tokens, guest } = await inviteUserWithDevices(2);
      pushSender[mapName].set(tokens[0], 'deviceNotRegistered');
      await server.runPendingJobs();
      await deliverAfter({ minutes: RECEIPT_DELAY_MINUTES });
      expect(await listDeviceTokens(guest)).toEqual([tokens[1]]);
      expect(listSmsBodies(guest)).toEqual([]);
    });
  });

  test('a short outage is retried, and a long one falls back to SMS', async () => {
    const first = await inviteUserWithDevices(1);
    const second = await inviteUserWithDevices(1);
    for (const { tokens } of [first, second])
      pushSender.ticketFailureKindByToken.set(tokens[0], 'retryable');
    await server.runPendingJobs();
    pushSender.ticketFailureKindByToken.delete(first.tokens[0]);
    await deliverAfter({ seconds: MAX_RETRY_DELAY_SECONDS });
    expect(listSmsBodies(second.guest)).toEqual([]);
    await deliverAfter({ minutes: SMS_FALLBACK_DELAY_MINUTES });

    expect(listPushBodies(server, first.tokens[0])).toHaveLength(1);
    expect(listSmsBodies(first.guest)).toEqual([]);
    expect(listSmsBodies(second.guest)).toHaveLength(1);
  });

  test('the RSVP toggle stops the push and keeps the Activity row', async () => {
    const testEvent = await createTestEvent(server);
    const token = await registerTestDevice(testEvent.host);
    await testEvent.host.callApi('updateProfile', { body: { isRsvpNotificationEnabled: false } });
    await addTestGuest(server, testEvent);
    await server.runPendingJobs();
    expect(listPushBodies(server, token)).toEqual([]);
    expect((await testEvent.host.callApi('listNotifications')).notifications).toHaveLength(1);
  });
});

describe('several processes', () => {
  test('simultaneous workers send each notification once', async () => {
    const { eventId, host } = await createTestEvent(server);
    const invitees = Array.from({ length: 40 }, () => ({ phone: generatePhone() }));
    await host.callApi('createInvitations', { eventId, body: { invitees } });
    await Promise.all([server.runPendingJobs(), server.runPendingJobs(), server.runPendingJobs()]);
    expect(invitees.map((invitee) => listSmsBodies(invitee).length)).toEqual(Array(40).fill(1));
  });

  test('a delivery is taken over only after its process has stopped renewing the lease', async () => {
    const guest = await addLinkGuest(server, await createTestEvent(server));
    const deliveries = await leaseDeliveries(server.context, 'sms', 100);
    await deliverAfter({ seconds: LEASE_SECONDS - 1 });
    await extendLeases(server.context, deliveries);
    await deliverAfter({ seconds: LEASE_SECONDS - 1 });
    expect(listSmsBodies(guest)).toEqual([]);
    await deliverAfter({ seconds: 1 });
    expect(listSmsBodies(guest)).toHaveLength(1);
  });

  /** The first call of `sender[methodName]` and the worker stall until the lease has been taken over. */
  async function interruptBatch(worker, sender, methodName, acceptedCount) {
    let finishSend;
    const pendingSend = new Promise((resolve) => (finishSend = resolve));
    const sendSpy = vi.spyOn(sender, methodName).mockReturnValueOnce(pendingSend);
    onTestFinished(() => sendSpy.mockRestore());
    const stalledBatch = worker.processBatch(server.context);
    const acceptedQuery = server.database
      .selectFrom('notification')
      .select('id')
      .where('outcome', 'is', null)
      .where('isAccepted', '=', true);
    await vi.waitUntil(async () => (await acceptedQuery.execute()).length === acceptedCount, {
      timeout: 60_000,
    });
    await deliverAfter({ seconds: LEASE_SECONDS });
    finishSend([]);
    await stalledBatch;
  }

  test('a takeover sends only the SMS that the provider had not accepted', async () => {
    await server.runPendingJobs();
    const testEvent = await createTestEvent(server);
    const guests = [await addLinkGuest(server, testEvent), await addLinkGuest(server, testEvent)];
    await interruptBatch(smsWorker, smsSender, 'sendSms', 1);
    for (const guest of guests) {
      expect(listSmsBodies(guest)).toHaveLength(1);
      expect((await getGuestRow(testEvent, guest)).deliveryStatus).toBe('sent');
    }
  });

  test('a takeover sends only the push request that had no response', async () => {
    await server.runPendingJobs();
    const { testEvent, guest } = await inviteUserWithDevices(0);
    const token = await registerTestDevice(testEvent.host);
    for (let index = 0; index < 101; index += 1) {
      await guest.callApi('setRsvp', {
        eventId: testEvent.eventId,
        body: { rsvp: index % 2 ? 'maybe' : 'going' },
      });
    }
    await interruptBatch(pushWorker, pushSender, 'sendPushMessages', 1);
    expect(listPushBodies(server, token)).toHaveLength(101);
  });

  test('a hanging SMS provider delays neither writes to the event nor pushes', async () => {
    const testEvent = await createTestEvent(server);
    const token = await registerTestDevice(testEvent.host);
    const guest = await addLinkGuest(server, testEvent);
    let finishSends;
    const pendingSend = new Promise((resolve) => (finishSends = resolve));
    const sendSms = vi.spyOn(smsSender, 'sendSms').mockReturnValue(pendingSend);
    onTestFinished(() => sendSms.mockRestore());
    const smsBatch = smsWorker.processBatch(server.context);
    await vi.waitUntil(() => sendSms.mock.calls.length > 0, { timeout: 60_000 });

    await guest.callApi('setRsvp', { eventId: testEvent.eventId, body: { rsvp: 'going' } });
    await pushWorker.processBatch(server.context);
    expect(listPushBodies(server, token)).toEqual(['Iris is going.']);
    finishSends();
    await smsBatch;
  });
});
