import { ApiError } from '@potluck/contract/errors';
import { parseInput } from '@potluck/contract/parse-input';
import { partySchema, type SetRsvpInput } from '@potluck/contract/rsvp';
import { mergeParty, type Party } from '@potluck/domain/party';
import type { EventAction } from '@potluck/domain/permissions';
import { sql } from 'kysely';
import type { ParticipantRow } from '../../database/tables/events';
import { requireParticipant, type EventCaller } from '../../infrastructure/event-access';
import { runEventCommand, type EventCommand } from '../../infrastructure/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';

interface RsvpUpdate extends Pick<ParticipantRow, 'rsvp' | 'respondedAt' | 'isRsvpEnteredByHost'> {
  party: Party;
  /** Also store `party` in the profile, to be offered for the next event. */
  shouldSaveParty: boolean;
}

function selectRsvpAction(
  { principal }: EventCaller,
  actor: ParticipantRow,
  participantId: string,
): EventAction {
  const isOwnRsvp = participantId === 'me' || participantId === actor.id;
  // The host corrects their own party after the start, like anyone else's.
  const isSignedInHost = actor.role === 'host' && principal.type === 'session';
  return isOwnRsvp && !isSignedInHost ? 'setOwnRsvp' : 'setRsvpForOthers';
}

/** Writes everything in one statement, and returns the claims that a decline released. */
async function storeRsvp(
  { transaction }: EventCommand,
  { id, userId }: ParticipantRow,
  { rsvp, respondedAt, isRsvpEnteredByHost, party, shouldSaveParty }: RsvpUpdate,
) {
  const profileUpdate = sql`, saved_party as (update profile set saved_party = ${party} where id = ${userId})`;
  const claimRelease = sql`
    delete from item_claim using item
    where item.id = item_claim.item_id and participant_id = ${id}
    returning item.name as item_name, item_claim.quantity`;
  const { rows: releasedClaims } = await sql<{ itemName: string; quantity: number }>`
    with updated_participant as (
      update participant
      set rsvp = ${rsvp}, responded_at = ${respondedAt}, is_rsvp_entered_by_host = ${isRsvpEnteredByHost},
        adult_count = ${party.adultCount}, child_count = ${party.childCount},
        dietary_need_counts = ${party.dietaryNeedCounts}, dietary_note = ${party.dietaryNote}
      where id = ${id}
    ) ${shouldSaveParty ? profileUpdate : sql``}
    ${rsvp === 'declined' ? claimRelease : sql`select where false`}
  `.execute(transaction);
  return releasedClaims;
}

export function setRsvp(
  context: ServerContext,
  caller: EventCaller,
  participantId: string,
  { rsvp, ...partyChanges }: SetRsvpInput,
) {
  return runEventCommand(
    context,
    caller,
    {
      action: (actor) => selectRsvpAction(caller, actor, participantId),
      changedResourceTypes: rsvp === 'declined' ? ['participants', 'items'] : ['participants'],
    },
    async (command) => {
      const participant = await requireParticipant(command.transaction, command, participantId);
      if (participant.role === 'host' && rsvp !== 'going') {
        throw new ApiError('HOST_RSVP_FIXED', `rsvp of the host must be going, not ${rsvp}`);
      }
      const party = mergeParty(participant, partyChanges);
      const hasPartyChanges = Object.values(partyChanges).some((value) => value !== undefined);
      if (hasPartyChanges) parseInput(partySchema, party);

      const isOwnRsvp = participant.id === command.actor.id;
      const isRsvpChanged = participant.rsvp !== rsvp;
      await storeRsvp(command, participant, {
        rsvp,
        respondedAt: isRsvpChanged ? command.now : participant.respondedAt,
        isRsvpEnteredByHost: !isOwnRsvp && (isRsvpChanged || participant.isRsvpEnteredByHost),
        party,
        shouldSaveParty: hasPartyChanges && isOwnRsvp && caller.principal.type === 'session',
      });
    },
  );
}
