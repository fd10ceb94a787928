import { getPhoneRegion } from '@potluck/domain/phone-number';
import type { Database } from '../../database/database';
import type { EventCaller } from '../../infrastructure/access/event-access';

/** The region of the caller's own number, in which numbers without a country code are read. */
export async function findCallerRegion(
  database: Database,
  { principal }: EventCaller,
): Promise<string | undefined> {
  if (principal.type !== 'session') return undefined;
  const profile = await database
    .selectFrom('profile')
    .select('phone')
    .where('id', '=', principal.userId)
    .executeTakeFirst();
  return profile && getPhoneRegion(profile.phone);
}
