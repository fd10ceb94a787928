import { expect, test } from 'vitest';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  generatePhone,
  signInUser,
} from '../../testing/test-data';
import { createTestImage, createUploadForm } from '../../testing/test-images';
import { listPushBodies, registerTestDevice } from '../../testing/test-notifications';
import { getGuestRow } from '../../testing/test-participants';
import { createTestServer } from '../../testing/test-server';
import { setSmsOptOut } from '../features/notifications/sms/sms-opt-out';

const server = await createTestServer({
  environment: { SMS_ALLOWED_REGIONS: 'US', MAX_EVENT_SMS_PER_HOST_PER_DAY: '1' },
});

test('eventVersion ignores what an invited account does before it acts in the event', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const { phone } = await addLinkGuest(server, testEvent);
  const initialDetail = await host.callApi('getEvent', { eventId });

  const user = await signInUser(server, 'Iris Lee', phone);
  await user.callApi('uploadAvatar', { body: createUploadForm(await createTestImage()) });
  await user.callApi('getEvent', { eventId });
  await user.callApi('updateChatState', { eventId, body: { isChatMuted: true } });
  await user.callApi('createReport', { eventId, body: { targetType: 'event', targetId: eventId } });
  await user.callApi('blockParticipant', { eventId, participantId: host.participantId });
  expect(await host.callApi('getEvent', { eventId })).toEqual(initialDetail);
});

test.each([
  ['failed', ['+14165550123', '+14165550124']],
  ['optedOut', [generatePhone(), generatePhone()]],
  ['limitReached', [generatePhone(), generatePhone()]],
])(
  'a push shows as %s where an SMS would, and reminders stay limited',
  async (deliveryStatus, phones) => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const token = await registerTestDevice(await signInUser(server, 'Iris', phones[0]));
    await addLinkGuest(server, testEvent, { rsvp: 'going' });
    await server.runPendingJobs();
    const guests = [];
    for (const phone of phones) {
      await setSmsOptOut(server.context, phone, deliveryStatus === 'optedOut');
      guests.push(await addLinkGuest(server, testEvent, { phone }));
    }

    for (let index = 0; index < 3; index += 1) {
      await host.callApi('sendReminders', { eventId });
      await server.runPendingJobs();
    }
    for (const guest of guests) {
      expect(await getGuestRow(testEvent, guest)).toMatchObject({
        deliveryStatus,
        reminderCount: 0,
        lastRemindedAt: null,
      });
    }
    // The invitation and one reminder.
    expect(listPushBodies(server, token)).toHaveLength(2);

    // A reminder that was withheld counts against no limit.
    server.clock.advanceTime({ hours: 12 });
    await host.callApi('sendReminders', { eventId });
    await server.runPendingJobs();
    expect(listPushBodies(server, token)).toHaveLength(3);
  },
);

test('a push past an SMS limit shows as sent once the account has acted in the event', async () => {
  const testEvent = await createTestEvent(server);
  await addLinkGuest(server, testEvent);
  await server.runPendingJobs();
  const user = await signInUser(server);
  await registerTestDevice(user);
  const guest = await addTestGuest(server, testEvent, { user });

  await testEvent.host.callApi('updateEvent', { ...testEvent, body: { locationText: 'The hall' } });
  await server.runPendingJobs();
  expect(await getGuestRow(testEvent, guest)).toMatchObject({ deliveryStatus: 'sent' });
});

test('a block by an account that has acted advances eventVersion, so offline copies refresh', async () => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const { eventVersion } = await guest.callApi('getEvent', { eventId });

  await guest.callApi('blockParticipant', { eventId, participantId: host.participantId });
  expect((await guest.callApi('getEvent', { eventId })).eventVersion).toBe(eventVersion + 1);
});
