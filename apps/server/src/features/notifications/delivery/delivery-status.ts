import { sql, type RawBuilder } from 'kysely';
import type { TransactionScope } from '../../../infrastructure/run-transaction';

/**
 * Derives `delivery_status` from the opt-out and the latest notification of each participant that
 * `condition` selects. An opt-out shows even when a push arrived, and a suppressed notification
 * shows as sent, so a host learns nothing about the number's account. The caller holds the events'
 * locks.
 */
export async function refreshDeliveryStatuses(
  { transaction }: TransactionScope,
  condition: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    update participant set delivery_status = coalesce(
      (select 'optedOut' from sms_opt_out where sms_opt_out.phone =
        coalesce(participant.phone, (select phone from profile where id = participant.user_id))),
      (select case when outcome = 'suppressed' then 'sent' else coalesce(outcome, 'queued') end
        from notification
        where participant_id = participant.id and sms_quota is not null
          and outcome in ('skipped', 'optedOut') is not true
        order by id desc limit 1),
      'none')
    where ${condition}
  `.execute(transaction);
}
