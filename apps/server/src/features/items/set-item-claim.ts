import { ApiError } from '@potluck/contract/errors';
import type { SetItemClaimInput } from '@potluck/contract/items';
import type { DishTags } from '@potluck/domain/item';
import { findTagContradiction } from '@potluck/domain/menu/dish-tags';
import {
  isOwnParticipantId,
  requireParticipant,
  type EventCaller,
} from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { CLAIM_DELETE, CLAIM_UPSERT, findStoredClaim, type ClaimFields } from './claim-statements';
import { createClaimExceedsRemainingError, createItemNotFoundError } from './item-errors';

type ClaimInput = SetItemClaimInput & { itemId: string; participantId: string };

/** `input.participantId` may be `me`. A host may name any participant who has not declined. */
export function setItemClaim(context: ServerContext, caller: EventCaller, input: ClaimInput) {
  return runEventCommand(
    context,
    caller,
    {
      action: (actor) =>
        isOwnParticipantId(actor, input.participantId) ? 'contributeItems' : 'manageItems',
      changedResourceTypes: ['items'],
      canShareTransaction: true,
    },
    async (command) => {
      const { transaction, event, actor, now } = command;
      const claimant = await requireParticipant(transaction, command, input.participantId);
      const claimKey = { itemId: input.itemId, participantId: claimant.id };
      const stored = await findStoredClaim(transaction, { ...claimKey, eventId: event.id });
      if (!stored) throw createItemNotFoundError(input.itemId);
      if (input.quantity === 0) return transaction.queueRow(CLAIM_DELETE, claimKey);

      if (claimant.rsvp === 'declined') {
        throw new ApiError('CLAIMANT_DECLINED', `participant ${claimant.id} has rsvp declined`);
      }
      if (input.quantity - stored.quantity > stored.remainingQuantity) {
        throw createClaimExceedsRemainingError(input.quantity, stored.remainingQuantity);
      }
      const claim = mergeClaim(stored, input);
      requireConsistentTags(claim);
      transaction.queueRow(CLAIM_UPSERT, {
        ...claimKey,
        ...claim,
        isEnteredByHost: claimant.id !== actor.id,
        createdAt: now,
      });
    },
  );
}

function mergeClaim(stored: ClaimFields, input: SetItemClaimInput): ClaimFields {
  const {
    quantity,
    dishName = stored.dishName,
    servingCountPerUnit = stored.servingCountPerUnit,
    suitableDiets = stored.suitableDiets,
    allergenDeclarations = stored.allergenDeclarations,
  } = input;
  return {
    quantity,
    dishName,
    servingCountPerUnit,
    suitableDiets: [...new Set(suitableDiets)],
    allergenDeclarations,
  };
}

function requireConsistentTags(tags: DishTags): void {
  const contradiction = findTagContradiction(tags);
  if (!contradiction) return;
  const message = `suitableDiets has ${contradiction.diet} but allergenDeclarations.${contradiction.allergen} is contains`;
  throw new ApiError('INVALID_INPUT', message, {
    issues: [{ path: 'allergenDeclarations', rule: 'consistentTags', message }],
  });
}
