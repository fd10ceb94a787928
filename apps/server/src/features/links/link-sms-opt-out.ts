import { ApiError } from '@potluck/contract/errors';
import { sql } from 'kysely';
import type { AuthenticatedLink } from '../../infrastructure/authentication';
import type { ServerContext } from '../../infrastructure/server-context';
import { setSmsOptOut } from '../notifications/sms-opt-out';

/** Returns the number that received `link` by SMS. A link that a host passed on has none. */
export async function findSmsRecipient({ database }: ServerContext, link: AuthenticatedLink) {
  if (!link.isSmsLink) return undefined;
  const phoneSql = sql<string>`coalesce(participant.phone, profile.phone)`;
  return database
    .selectFrom('participant')
    .leftJoin('profile', 'profile.id', 'participant.userId')
    .select([
      phoneSql.as('phone'),
      sql<boolean>`exists (select from sms_opt_out where phone = ${phoneSql})`.as('isOptedOut'),
    ])
    .where('smsLinkToken', '=', link.token)
    .where(phoneSql, 'is not', null)
    .executeTakeFirst();
}

export async function setSmsOptOutByLink(
  context: ServerContext,
  link: AuthenticatedLink,
  isOptedOut: boolean,
): Promise<void> {
  const recipient = await findSmsRecipient(context, link);
  if (!recipient) throw new ApiError('FORBIDDEN', 'only smsLinkToken can change the SMS opt-out');
  await setSmsOptOut(context, recipient.phone, isOptedOut);
}
