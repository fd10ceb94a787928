import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import type { Item, ItemClaim } from '@potluck/contract/items';
import { groupItems } from '@potluck/domain/menu/item-groups';
import { requirePermission, type EventCaller } from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { getEventDetail } from '../event-detail/get-event-detail';

export interface ReportClaim {
  item: Item;
  claim: ItemClaim;
  claimant: Participant;
}

/** The data of the CSV export and the printable pages. */
export interface HostReport extends EventDetail {
  /** In the order of a menu. */
  claims: ReportClaim[];
}

export async function getHostReport(
  context: ServerContext,
  caller: EventCaller,
): Promise<HostReport> {
  const detail = await getEventDetail(context, caller);
  const { viewer: subject, event, participants, items } = detail;
  requirePermission('viewPrivateGuestData', { subject, event, now: context.clock.getNow() });

  const participantsById = new Map(
    participants.map((participant) => [participant.id, participant]),
  );
  const claims = groupItems(items)
    .flatMap((group) => group.items)
    .flatMap((item) =>
      item.claims.flatMap((claim) => {
        const claimant = participantsById.get(claim.participantId);
        return claimant ? { item, claim, claimant } : [];
      }),
    );
  return { ...detail, claims };
}
