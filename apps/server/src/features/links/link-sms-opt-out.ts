import { ApiError } from '@potluck/contract/errors';
import { sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batching/batched-lookup';
import type { AuthenticatedLink } from '../../infrastructure/access/authentication';
import type { ServerContext } from '../../infrastructure/server-context';
import { setSmsOptOut } from '../notifications/sms/sms-opt-out';

const findRecipientByToken = defineBatchedLookup<
  { token: string },
  { phone: string; isOptedOut: boolean }
>(
  { token: 'text' },
  sql`
    select phone, exists (select from sms_opt_out where phone = recipient.phone) as is_opted_out
    from (
      select coalesce(phone, (select phone from profile where id = participant.user_id)) as phone
      from participant where sms_link_token = input.token
    ) as recipient
    where phone is not null`,
);

/** Returns the number that received `link` by SMS. A link that a host passed on has none. */
export async function findSmsRecipient({ database }: ServerContext, link: AuthenticatedLink) {
  return link.isSmsLink ? findRecipientByToken(database, { token: link.token }) : undefined;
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
