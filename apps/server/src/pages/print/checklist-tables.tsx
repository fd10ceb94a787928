import type { Item } from '@potluck/contract/items';
import { groupByKey } from '@potluck/domain/group-by-key';
import { getGuestName } from '@potluck/domain/guest-name';
import { formatDeclarationCell } from '@potluck/domain/menu/dish-tags';
import { groupItems } from '@potluck/domain/menu/item-groups';
import {
  formatClaimedDish,
  formatNameWithQuantity,
  TENTATIVE_CLAIM_LABELS,
} from '@potluck/domain/menu/item-text';
import { formatNeedCounts } from '@potluck/domain/menu/labels';
import { formatPartySize, RSVP_LABELS } from '@potluck/domain/participant-text';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import type { ComponentChildren } from 'preact';
import type { HostReport, ReportClaim } from '../../features/exports/get-host-report';

interface ChecklistTableProps {
  title: string;
  columnLabels: string[];
  rowGroups: { label: string; rows: ComponentChildren[] }[];
}

function ChecklistTable({ title, columnLabels, rowGroups }: ChecklistTableProps) {
  return (
    <section>
      <h2>{title}</h2>
      <table>
        <thead>
          <tr>
            {columnLabels.map((label) => (
              <th key={label} scope="col">
                {label}
              </th>
            ))}
          </tr>
        </thead>
        {rowGroups
          .filter(({ rows }) => rows.length > 0)
          .map(({ label, rows }) => (
            <tbody key={label}>
              <tr class="group">
                <th scope="rowgroup" colSpan={columnLabels.length}>
                  {label}
                </th>
              </tr>
              {rows}
            </tbody>
          ))}
      </table>
    </section>
  );
}

function ItemRows({ item, claims }: { item: Item; claims: ReportClaim[] }) {
  return (
    <>
      {claims.map(({ claim, claimant }) => (
        <tr key={claimant.id}>
          <th scope="row">
            {claim.dishName && `${item.name}: `}
            {formatClaimedDish(item, claim)}
          </th>
          <td>
            {getGuestName(claimant)}{' '}
            <span class="muted">{TENTATIVE_CLAIM_LABELS[claimant.rsvp]}</span>
          </td>
          <td>{formatDeclarationCell(item, claim)}</td>
        </tr>
      ))}
      {item.remainingQuantity > 0 && (
        <tr>
          <th scope="row">
            {formatNameWithQuantity(item.name, item.remainingQuantity, item.unit)}
          </th>
          <td class="insufficient" colSpan={2}>
            Still needed
          </td>
        </tr>
      )}
    </>
  );
}

export function ItemTable({ items, claims }: Pick<HostReport, 'items' | 'claims'>) {
  const claimsByItemId = groupByKey(claims, ({ item }) => item.id);
  return (
    <ChecklistTable
      title="What's coming"
      columnLabels={['Item', 'Who', 'Declared by the cook']}
      rowGroups={groupItems(items).map((group) => ({
        label: group.label,
        rows: group.items.map((item) => (
          <ItemRows key={item.id} item={item} claims={claimsByItemId.get(item.id) ?? []} />
        )),
      }))}
    />
  );
}

export function GuestTable({ participants }: Pick<HostReport, 'participants'>) {
  const sortedParticipants = participants.toSorted((left, right) =>
    getGuestName(left).localeCompare(getGuestName(right), 'en'),
  );
  return (
    <ChecklistTable
      title="Who's coming"
      columnLabels={['Guest', 'Party', 'Phone', 'Dietary needs']}
      rowGroups={(['going', 'maybe', 'pending'] as const).map((rsvp) => ({
        label: RSVP_LABELS[rsvp],
        rows: sortedParticipants
          .filter((participant) => participant.rsvp === rsvp)
          .map((participant) => (
            <tr key={participant.id}>
              <th scope="row">{getGuestName(participant)}</th>
              <td>{formatPartySize(participant)}</td>
              <td>{participant.phone && formatPhoneNumber(participant.phone)}</td>
              <td>
                <p>{formatNeedCounts(participant.dietaryNeedCounts ?? {}).join(', ')}</p>
                <p>
                  <i>{participant.dietaryNote}</i>
                </p>
              </td>
            </tr>
          )),
      }))}
    />
  );
}
