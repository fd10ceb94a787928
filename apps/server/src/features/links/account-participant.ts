import type { Database } from '../../database/database';
import type { ParticipantRow } from '../../database/tables/events';

/** Returns the account's current row in the event, else a removed one. */
export function findAccountParticipant(
  database: Database,
  eventId: string,
  userId: string,
): Promise<ParticipantRow | undefined> {
  return database
    .selectFrom('participant')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .orderBy('removedAt', (order) => order.desc().nullsFirst())
    .executeTakeFirst();
}

export async function isAccountParticipant(
  database: Database,
  eventId: string,
  userId: string,
): Promise<boolean> {
  return (await findAccountParticipant(database, eventId, userId))?.removedAt === null;
}
