import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addTestGuest, createTestEvent } from '../../../testing/test-data';
import { createTestServer } from '../../../testing/test-server';
import { sendMessage } from '../../features/chat/send-message';

const server = await createTestServer();

/** Calls the operation directly, so that simultaneous calls fall into one batch. */
function postMessage(user, { eventId }, { id = randomUUID(), idempotencyKey } = {}) {
  const caller = { principal: { type: 'session', userId: user.userId }, eventId, idempotencyKey };
  return sendMessage(server.context, caller, { id, body: 'Hello' }).then(
    ({ messages }) => messages[0].sequenceNumber,
    (error) => error.code,
  );
}

function createTestEvents(eventCount) {
  return Promise.all(Array.from({ length: eventCount }, () => createTestEvent(server)));
}

async function getEventVersion(testEvent) {
  return (await testEvent.host.callApi('getEvent', testEvent)).eventVersion;
}

test('simultaneous commands on ten events take as many statements as one command', async () => {
  const testEvents = await createTestEvents(10);
  const countQueries = (events) =>
    server.countQueries(() =>
      Promise.all(events.map((testEvent) => postMessage(testEvent.host, testEvent))),
    );
  expect(await countQueries(testEvents)).toBe(await countQueries(testEvents.slice(0, 1)));
});

test('a refused or repeated command changes nothing and does not affect the others of its batch', async () => {
  const [refusalEvent, replayEvent, contendedEvent] = await createTestEvents(3);
  const declinedGuest = await addTestGuest(server, refusalEvent, { rsvp: 'declined' });
  await postMessage(replayEvent.host, replayEvent, { idempotencyKey: 'used' });
  const initialVersions = await Promise.all([refusalEvent, replayEvent].map(getEventVersion));

  expect(
    await Promise.all([
      postMessage(declinedGuest, refusalEvent),
      postMessage(replayEvent.host, replayEvent, { idempotencyKey: 'used' }),
      postMessage(contendedEvent.host, contendedEvent),
      postMessage(declinedGuest, contendedEvent),
      postMessage(contendedEvent.host, contendedEvent),
      postMessage(contendedEvent.host, { eventId: randomUUID() }),
    ]),
  ).toEqual(['PARTICIPANT_DECLINED', 1, 1, 'EVENT_NOT_FOUND', 2, 'EVENT_NOT_FOUND']);
  expect(await Promise.all([refusalEvent, replayEvent].map(getEventVersion))).toEqual(
    initialVersions,
  );
});

test('a constraint violation fails only the command that caused it', async () => {
  const [firstEvent, secondEvent, thirdEvent] = await createTestEvents(3);
  const id = randomUUID();
  const [firstResult, secondResult, thirdResult] = await Promise.all([
    postMessage(firstEvent.host, firstEvent, { id }),
    postMessage(secondEvent.host, secondEvent, { id }),
    postMessage(thirdEvent.host, thirdEvent),
  ]);
  expect([firstResult, secondResult].filter((result) => result === 1)).toHaveLength(1);
  expect(thirdResult).toBe(1);
});

test('a locked event delays no other event of its batch', async () => {
  const [lockedEvent, unlockedEvent] = await createTestEvents(2);
  const { lockedResult } = await server.database.runInTransaction(async (transaction) => {
    await sql`select from event where id = ${lockedEvent.eventId} for update`.execute(transaction);
    const pendingResult = postMessage(lockedEvent.host, lockedEvent);
    expect(await postMessage(unlockedEvent.host, unlockedEvent)).toBe(1);
    return { lockedResult: pendingResult };
  });
  expect(await lockedResult).toBe(1);
});
