import { randomUUID } from 'node:crypto';
import { createTemporaryDatabase } from '@potluck/dev-server/local-postgres';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createTestClient } from '../../testing/test-client';
import { createTestServer, TEST_START_TIME } from '../../testing/test-server';
import { createDatabase } from './database';
import { createMigrator } from './migrate';

const [userId, eventId, guestId, itemId, idempotencyKey] = Array.from({ length: 5 }, () =>
  randomUUID(),
);
const GUEST_PHONE = '+12025550102';
const LINK_TOKEN = 'a'.repeat(22);

const RELEASE_1_0_ROWS = `
  insert into profile (id, phone, display_name, created_at)
  values ('${userId}', '+12025550101', 'Alex', '${TEST_START_TIME}');
  insert into event (id, host_id, name, starts_at, time_zone, cover_theme, version,
    last_message_sequence_number, created_at, updated_at)
  values ('${eventId}', '${userId}', 'Supper', '2027-06-08T22:00Z', 'UTC', 'harvest', 7, 1,
    '${TEST_START_TIME}', '${TEST_START_TIME}');
  insert into participant (event_id, role, user_id, has_account_acted, display_name, rsvp, created_at)
  values ('${eventId}', 'host', '${userId}', true, 'Alex', 'going', '${TEST_START_TIME}');
  insert into participant (id, event_id, phone, display_name, dietary_note, sms_link_token, created_at)
  values ('${guestId}', '${eventId}', '${GUEST_PHONE}', 'Iris', 'No kiwi', '${LINK_TOKEN}', '${TEST_START_TIME}');
  insert into item (id, event_id, name, category, quantity_needed, created_by, created_at)
  values ('${itemId}', '${eventId}', 'Pies', 'food', 3, '${guestId}', '${TEST_START_TIME}');
  insert into item_claim (item_id, participant_id, quantity, created_at)
  values ('${itemId}', '${guestId}', 2, '${TEST_START_TIME}');
  insert into chat_message (id, event_id, sequence_number, author_id, body, is_via_link, created_at)
  values (gen_random_uuid(), '${eventId}', 1, '${guestId}', 'Hello', true, '${TEST_START_TIME}');
  insert into photo (event_id, sequence_number, uploader_id, storage_id, content_hash, width, height,
    thumbhash, created_at)
  values ('${eventId}', 5, '${guestId}', 'storage-id', 'hash', 40, 30, '', '${TEST_START_TIME}');
  insert into notification (type, participant_id, channel, sms_quota, created_at, next_attempt_at)
  values ('invitation-received', '${guestId}', 'sms', 'eventSms', '${TEST_START_TIME}', '${TEST_START_TIME}');
  insert into idempotency_record (event_id, principal_key, idempotency_key, response)
  select '${eventId}', unnest(array['link:${guestId}', 'session:${userId}', 'session:${randomUUID()}']),
    '${idempotencyKey}', '{"eventVersion": 4}';
`;

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
afterAll(dropDatabase);
const database = createDatabase(databaseUrl);
await createMigrator(database).migrateTo('0007-moderation');
await sql.raw(RELEASE_1_0_ROWS).execute(database);
// It applies the remaining migrations.
const server = await createTestServer({ database, environment: { DATABASE_URL: databaseUrl } });
const guest = createTestClient(server.app, { authorization: `Link ${LINK_TOKEN}` });

test('a link of release 1.0.0 opens its event, chat and photos', async () => {
  expect(await guest.callApi('getEvent', { eventId })).toMatchObject({
    participants: [{ displayName: 'Alex' }, { phone: GUEST_PHONE, dietaryNote: 'No kiwi' }],
    items: [{ name: 'Pies', remainingQuantity: 1 }],
  });
  expect(await guest.callApi('listMessages', { eventId })).toMatchObject({
    messages: [{ body: 'Hello', authorName: 'Iris' }],
  });
  expect(await guest.callApi('listPhotos', { eventId })).toMatchObject({
    photos: [{ uploaderName: 'Iris' }],
  });
});

test('an SMS that release 1.0.0 queued is sent', async () => {
  await server.runPendingJobs();
  expect(server.smsSender.listEventSmsBodies(GUEST_PHONE)).toEqual([
    expect.stringContaining(LINK_TOKEN),
  ]);
});

test('the idempotency keys of release 1.0.0 remain, except those of a deleted account', async () => {
  const response = await guest.callApi('setItemClaim', {
    eventId,
    itemId,
    headers: { 'idempotency-key': idempotencyKey },
    body: { quantity: 1 },
  });
  expect(response).toEqual({ eventVersion: 4 });
  expect(
    await database
      .selectFrom('idempotencyRecord')
      .select('principalKey')
      .orderBy('principalKey')
      .execute(),
  ).toEqual([{ principalKey: `link:${guestId}` }, { principalKey: `session:${userId}` }]);
});
