import type { CreateInvitationsInput, InvitationResult } from '@potluck/contract/invitations';
import { normalizePhoneNumber, type PhoneNumberResult } from '@potluck/domain/phone-number';
import type { EventCaller } from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { findCallerRegion } from './caller-region';
import { insertInvitations } from './insert-invitations';

function serializePhoneResult(
  phoneResult: PhoneNumberResult | undefined,
): Pick<InvitationResult, 'phone' | 'reason'> {
  return phoneResult?.isValid
    ? { phone: phoneResult.phone }
    : { phone: null, reason: phoneResult?.reason };
}

export async function createInvitations(
  context: ServerContext,
  caller: EventCaller,
  { invitees, defaultRegion, shouldSendSms }: CreateInvitationsInput,
) {
  const region = defaultRegion ?? (await findCallerRegion(context.database, caller));
  const phoneResults = invitees.map(({ phone }) =>
    typeof phone === 'string' ? normalizePhoneNumber(phone, region) : undefined,
  );
  const normalizedInvitees = invitees.map((invitee, index) => {
    const phoneResult = phoneResults[index];
    return phoneResult?.isValid === false
      ? null
      : { ...invitee, phone: phoneResult?.phone ?? null };
  });

  const response = await runEventCommand(
    context,
    caller,
    { action: 'inviteGuests', changedResourceTypes: ['participants'] },
    async (command) => ({
      outcomes: await insertInvitations(command, normalizedInvitees, { shouldSendSms }),
    }),
  );
  // An idempotency key that was first used on another endpoint returns that endpoint's response.
  if (!('outcomes' in response)) return response;
  const invitationResults = response.outcomes.map((outcome, index) => ({
    ...outcome,
    ...serializePhoneResult(phoneResults[index]),
  }));
  return { eventVersion: response.eventVersion, invitationResults };
}
