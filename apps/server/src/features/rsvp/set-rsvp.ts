import { ApiError } from '@potluck/contract/errors';
import { parseInput } from '@potluck/contract/parse-input';
import { partySchema, type SetRsvpInput } from '@potluck/contract/rsvp';
import type { NotifiedClaim } from '@potluck/domain/notification';
import type { RsvpChoice } from '@potluck/domain/participant';
import { mergeParty, type Party } from '@potluck/domain/party';
import { selectOwnRsvpAction, type EventAction } from '@potluck/domain/permissions';
import { sql } from 'kysely';
import { defineBatchedStatement } from '../../database/batching/batched-statement';
import type { ParticipantRow } from '../../database/tables/events';
import {
  isOwnParticipantId,
  requireParticipant,
  type EventCaller,
} from '../../infrastructure/access/event-access';
import { buildParticipantChange } from '../../infrastructure/changes/change';
import {
  runEventCommand,
  type EventCommand,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { notifyRsvpReceived } from '../notifications/queueing/notify-rsvp-received';

function selectRsvpAction(
  { principal }: EventCaller,
  actor: ParticipantRow,
  participantId: string,
): EventAction {
  return isOwnParticipantId(actor, participantId)
    ? selectOwnRsvpAction({ role: actor.role, principalType: principal.type })
    : 'setRsvpForOthers';
}

async function releaseClaims({ transaction }: EventCommand, participantId: string) {
  const { rows: releasedClaims } = await sql<NotifiedClaim>`
    delete from item_claim using item
    where item.id = item_claim.item_id and participant_id = ${participantId}
    returning item.name as item_name, item_claim.quantity
  `.execute(transaction);
  return releasedClaims;
}

const RSVP_UPDATE = defineBatchedStatement<
  Party & Pick<ParticipantRow, 'id' | 'rsvp' | 'respondedAt' | 'isRsvpEnteredByHost'>
>(
  {
    id: 'uuid',
    rsvp: 'text',
    respondedAt: 'timestamptz',
    isRsvpEnteredByHost: 'boolean',
    adultCount: 'integer',
    childCount: 'integer',
    dietaryNeedCounts: 'jsonb',
    dietaryNote: 'text',
  },
  sql`
    update participant set rsvp = input.rsvp, responded_at = input.responded_at,
      is_rsvp_entered_by_host = input.is_rsvp_entered_by_host,
      adult_count = input.adult_count, child_count = input.child_count,
      dietary_need_counts = input.dietary_need_counts, dietary_note = input.dietary_note
    from input where participant.id = input.id`,
);

function storeRsvp(
  { transaction, actor, now }: EventCommand,
  participant: ParticipantRow,
  rsvp: RsvpChoice,
  party: Party,
): void {
  const isRsvpChanged = participant.rsvp !== rsvp;
  transaction.queueRow(RSVP_UPDATE, {
    ...party,
    id: participant.id,
    rsvp,
    respondedAt: isRsvpChanged ? now : participant.respondedAt,
    isRsvpEnteredByHost:
      participant.id !== actor.id && (isRsvpChanged || participant.isRsvpEnteredByHost),
  });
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
      canShareTransaction: true,
    },
    async (command) => {
      const participant = await requireParticipant(command.transaction, command, participantId);
      if (participant.role === 'host' && rsvp !== 'going') {
        throw new ApiError('HOST_RSVP_FIXED', `rsvp of the host must be going, not ${rsvp}`);
      }
      const party = mergeParty(participant, partyChanges);
      const hasPartyChanges = Object.values(partyChanges).some((value) => value !== undefined);
      // A stored note may exceed the limit after a merge, so only a given one is validated.
      const { dietaryNote = '' } = partyChanges;
      if (hasPartyChanges) parseInput(partySchema, { ...party, dietaryNote });

      const releasedClaims =
        rsvp === 'declined' ? await releaseClaims(command, participant.id) : [];
      storeRsvp(command, participant, rsvp, party);
      if (participant.rsvp !== rsvp) {
        notifyRsvpReceived(command, { participantId: participant.id, rsvp, releasedClaims });
      }
      // Declining ends access to chat and photos, and a later RSVP restores it.
      if ((participant.rsvp === 'declined') !== (rsvp === 'declined')) {
        command.publishAfterCommit(
          buildParticipantChange('viewerChanged', command.event, participant),
        );
      }

      const { principal } = caller;
      if (hasPartyChanges && participant.id === command.actor.id && principal.type === 'session') {
        await command.transaction
          .updateTable('profile')
          .set({ savedParty: party })
          .where('id', '=', principal.userId)
          .execute();
      }
    },
  );
}
