import { beforeEach, describe, expect, test } from 'vitest';
import { sendTestMessage } from '../../../testing/test-chat';
import {
  addLinkGuest,
  addTestGuest,
  createLinkClient,
  createTestEvent,
} from '../../../testing/test-data';
import { uploadTestPhoto } from '../../../testing/test-images';
import { createTestServer } from '../../../testing/test-server';
import { openTestSocket } from '../../../testing/test-socket';
import { parseOperatorCommand } from './reports/operator-commands';

const server = await createTestServer();

async function readContent(client, eventId) {
  const { messages } = await client.callApi('listMessages', { eventId });
  const { photos } = await client.callApi('listPhotos', { eventId });
  return { bodies: messages.map(({ body }) => body), photoCount: photos.length };
}

async function listEventIds(client) {
  const { events } = await client.callApi('listEvents', { query: { period: 'upcoming' } });
  return events.map(({ id }) => id);
}

describe('blocks', () => {
  test.each([
    ['an account', addTestGuest],
    ['a link guest', addLinkGuest],
  ])(
    'blocking %s hides their content from the blocker until it is undone',
    async (_kind, addGuest) => {
      const testEvent = await createTestEvent(server);
      const { eventId, host } = testEvent;
      const blocker = await addTestGuest(server, testEvent);
      const author = await addGuest(server, testEvent, { displayName: 'Sam' });
      await sendTestMessage(author, { eventId }, 'Hello');
      await uploadTestPhoto(author, eventId);
      const { waitForFrame } = await openTestSocket(server, blocker);

      await blocker.callApi('blockParticipant', { eventId, participantId: author.participantId });
      await blocker.callApi('blockParticipant', { eventId, participantId: author.participantId });

      await waitForFrame((frame) => frame.changedResourceTypes?.includes('viewer'));
      expect(await readContent(blocker, eventId)).toEqual({ bodies: [''], photoCount: 0 });
      expect(await readContent(host, eventId)).toEqual({ bodies: ['Hello'], photoCount: 1 });
      const { blocks } = await blocker.callApi('listBlocks');
      expect(blocks).toMatchObject([
        { displayName: 'Sam', createdAt: server.clock.getNow().toISOString() },
      ]);

      expect(await host.getOutcome('deleteBlock', { blockId: blocks[0].id })).toBe('NOT_FOUND');
      await blocker.callApi('deleteBlock', { blockId: blocks[0].id });
      expect(await readContent(blocker, eventId)).toEqual({ bodies: ['Hello'], photoCount: 1 });
    },
  );

  test('a blocked host’s invitations stop arriving, and the host learns nothing', async () => {
    const firstEvent = await createTestEvent(server);
    const { host } = firstEvent;
    const user = await addTestGuest(server, firstEvent, { rsvp: 'pending' });
    await user.callApi('updateProfile', { body: { displayName: 'Private Name' } });
    await server.runPendingJobs();

    await user.callApi('blockParticipant', {
      eventId: firstEvent.eventId,
      participantId: host.participantId,
    });
    const secondEvent = await createTestEvent(server, { host });
    await addTestGuest(server, secondEvent, { user, rsvp: 'pending' });
    await server.runPendingJobs();

    expect(await listEventIds(user)).toEqual([]);
    expect(server.smsSender.listEventSmsBodies(user.phone)).toHaveLength(1);
    const { notifications } = await user.callApi('listNotifications');
    expect(notifications.map(({ eventId }) => eventId)).not.toContain(secondEvent.eventId);
    for (const { eventId } of [firstEvent, secondEvent]) {
      expect((await host.callApi('getEvent', { eventId })).participants).toContainEqual(
        expect.objectContaining({
          displayName: 'Noor',
          deliveryStatus: 'sent',
          hasAccountActed: false,
        }),
      );
    }
  });

  test('a personal link, which a host can open, does not reveal the blocks of its account', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const user = await addTestGuest(server, testEvent, { rsvp: 'pending' });
    await user.callApi('blockParticipant', { eventId, participantId: host.participantId });
    const linkClient = await createLinkClient(server, user.participantId);
    const { waitForFrame } = await openTestSocket(server, linkClient);
    await sendTestMessage(host, { eventId }, 'Hello');
    await uploadTestPhoto(host, eventId);

    expect((await waitForFrame(({ message }) => message)).message.body).toBe('Hello');
    expect(await readContent(linkClient, eventId)).toEqual({ bodies: ['Hello'], photoCount: 1 });
    expect((await linkClient.callApi('getEvent', { eventId })).viewer.unreadMessageCount).toBe(1);
  });

  test('blocking an invited number does not reach its account in other events', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const invitee = await addTestGuest(server, testEvent, { rsvp: 'pending' });
    await host.callApi('blockParticipant', { eventId, participantId: invitee.participantId });

    const otherEvent = await createTestEvent(server, { host: invitee });
    await addTestGuest(server, otherEvent, { user: host, rsvp: 'pending' });
    expect(await listEventIds(host)).toContain(otherEvent.eventId);
  });

  test('the caller and participants of other events cannot be blocked', async () => {
    const { eventId, host } = await createTestEvent(server);
    const { participantId } = (await createTestEvent(server)).host;
    expect(await host.getOutcome('blockParticipant', { eventId })).toBe('CANNOT_BLOCK_SELF');
    expect(await host.getOutcome('blockParticipant', { eventId, participantId })).toBe('NOT_FOUND');
  });
});

describe('reports', () => {
  beforeEach(async () => {
    await server.database.deleteFrom('report').execute();
  });

  async function runOperatorCommand(...commandArguments) {
    return parseOperatorCommand(commandArguments)(server.context);
  }

  async function findReportId(targetType) {
    return new RegExp(`report (\\d+): ${targetType}`).exec(await runOperatorCommand('list'))[1];
  }

  test('the operator lists reports and removes a message, a photo and an event', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const reporters = [
      await addLinkGuest(server, testEvent),
      await addTestGuest(server, testEvent),
    ];
    const targetIds = {
      message: (await sendTestMessage(host, { eventId }, 'Spam\n\u001b[2J\u009b\u202e')).id,
      photo: (await uploadTestPhoto(host, eventId)).id,
      event: eventId,
    };
    for (const reporter of reporters) {
      for (const [targetType, targetId] of Object.entries(targetIds)) {
        await reporter.callApi('createReport', {
          eventId,
          body: { targetType, targetId, reason: 'Rude' },
        });
        await reporter.callApi('createReport', { eventId, body: { targetType, targetId } });
      }
    }

    const output = await runOperatorCommand('list');
    expect(output.match(/reason: +"Rude"/g)).toHaveLength(6);
    expect(output).toContain(String.raw`"Spam\n\u001b[2J\u009b\u202e" by "Alex"`);
    expect(await server.photoStorage.readFile(/events\/\S+\.jpg/.exec(output)[0])).not.toBeNull();

    await runOperatorCommand('remove', await findReportId('message'));
    await runOperatorCommand('remove', await findReportId('photo'));
    expect(await readContent(host, eventId)).toEqual({ bodies: [''], photoCount: 0 });
    expect((await runOperatorCommand('list')).match(/^report/gm)).toHaveLength(2);

    await runOperatorCommand('remove', await findReportId('event'));
    expect(await listEventIds(host)).toEqual([]);
    expect(await runOperatorCommand('list')).toBe('no open reports');
  });

  test('dismissing a report keeps its content, and wrong arguments are refused', async () => {
    const { eventId, host } = await createTestEvent(server);
    await host.callApi('createReport', {
      eventId,
      body: { targetType: 'event', targetId: eventId },
    });
    const reportId = await findReportId('event');

    expect(await runOperatorCommand('dismiss', reportId)).toBe(`report ${reportId}: dismissed`);
    await expect(runOperatorCommand('remove', reportId)).rejects.toThrow('not an open report');
    await expect(runOperatorCommand('remove', 'all')).rejects.toThrow('usage:');
    expect(await listEventIds(host)).toEqual([eventId]);
  });

  test('a report needs a visible target in the same event and a reason within the limit', async () => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    const otherEvent = await createTestEvent(server);
    const declinedGuest = await addTestGuest(server, testEvent, { rsvp: 'declined' });
    const messageId = (await sendTestMessage(host, { eventId }, 'Hello')).id;
    const otherMessageId = (await sendTestMessage(otherEvent.host, otherEvent)).id;
    const sendReport = (client, targetType, targetId, reason) =>
      client.getOutcome('createReport', { eventId, body: { targetType, targetId, reason } });

    expect(await sendReport(host, 'message', otherMessageId)).toBe('NOT_FOUND');
    expect(await sendReport(host, 'event', otherEvent.eventId)).toBe('NOT_FOUND');
    expect(await sendReport(host, 'photo', messageId)).toBe('NOT_FOUND');
    expect(await sendReport(declinedGuest, 'message', messageId)).toBe('PARTICIPANT_DECLINED');
    expect(await sendReport(declinedGuest, 'event', eventId, 'a'.repeat(500))).toBe('OK');
    expect(await sendReport(declinedGuest, 'event', eventId, 'a'.repeat(501))).toBe(
      'INVALID_INPUT',
    );
  });
});
