import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  generatePhone,
  signInUser,
} from '@potluck/server/testing/test-data';
import { registerTestDevice } from '@potluck/server/testing/test-notifications';
import { getGuestRow } from '@potluck/server/testing/test-participants';
import { expect, test } from 'vitest';
import { waitUntilPassing } from '../sync/test-device';
import { createCluster } from './support/cluster';
import { buildMessageRequest } from './support/event-actions';

test.each([
  ['are down', 'reset'],
  ['are slow', 'hang'],
  ['answer 429', { status: 429, body: { code: 20429 } }],
])(
  'delivery resumes after the providers %s, and the host sees a permanent failure',
  async (_title, fault) => {
    const { smsProvider, pushProvider, startServers } = await createCluster({
      PROVIDER_TIMEOUT_MS: '3000',
    });
    const [server] = await startServers(2);
    const testEvent = await createTestEvent(server);
    const user = await signInUser(server, 'Noor');
    const pushToken = await registerTestDevice(user);
    smsProvider.fault = pushProvider.fault = fault;

    const pushGuest = await addTestGuest(server, testEvent, { user, rsvp: 'pending' });
    const smsGuest = await addLinkGuest(server, testEvent);
    const landlineGuest = await addLinkGuest(server, testEvent);
    smsProvider.errorCodeByPhone.set(landlineGuest.phone, 21614);
    const listDeliveryStatuses = () =>
      Promise.all(
        [pushGuest, smsGuest, landlineGuest].map(
          async (guest) => (await getGuestRow(testEvent, guest)).deliveryStatus,
        ),
      );
    await waitUntilPassing(async () => {
      const { rowCount } = await server.database.pool.query(
        'select from notification where attempt_count > 1',
      );
      expect(rowCount).toBe(3);
    });
    expect(await listDeliveryStatuses()).toEqual(['queued', 'queued', 'queued']);

    smsProvider.fault = pushProvider.fault = null;
    await waitUntilPassing(async () =>
      expect(await listDeliveryStatuses()).toEqual(['sent', 'sent', 'failed']),
    );
    expect(smsProvider.acceptedForms).toMatchObject([{ To: smsGuest.phone }]);
    expect(pushProvider.acceptedMessages).toMatchObject([{ to: pushToken }]);
  },
);

test('calls to providers that hang hold no connection or lock that other requests need', async () => {
  const { smsProvider, pushProvider, settings, startServer } = await createCluster();
  const server = await startServer();
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  await registerTestDevice(host);
  smsProvider.fault = pushProvider.fault = 'hang';

  const signInOutcomes = [];
  const signInRequests = Array.from({ length: settings.DATABASE_POOL_SIZE * 3 }, async () => {
    signInOutcomes.push(
      await server.anonymous.getOutcome('requestCode', { body: { phone: generatePhone() } }),
    );
  });
  const guest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
  await waitUntilPassing(() => {
    expect(smsProvider.requestCount).toBe(signInRequests.length + 1);
    expect(pushProvider.requestCount).toBe(1);
  });

  await guest.callApi('sendMessage', buildMessageRequest(eventId, 'Hello'));
  await host.callApi('getEvent', { eventId });
  expect(signInOutcomes).toEqual([]);
  await Promise.all(signInRequests);
  expect(new Set(signInOutcomes)).toEqual(new Set(['SMS_UNAVAILABLE']));
});
