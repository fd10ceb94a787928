import type { InviteeDraft, SkippedRow } from '@potluck/domain/guest-list/classify-guest-rows';
import { formatGuestCount } from '@potluck/domain/participant-text';
import { getSegmentPosition, type SegmentPosition } from '../../../ui/layout/card';

export type PreviewEntry = { key: string } & (
  | { type: 'heading'; title: string; hint?: string }
  | { type: 'skipped'; row: SkippedRow; position: SegmentPosition }
  | { type: 'invitee'; invitee: InviteeDraft; position: SegmentPosition }
);

/** Skipped rows come first, so that a long list cannot hide them. */
export function buildPreviewEntries(
  invitees: InviteeDraft[],
  skippedRows: SkippedRow[],
): PreviewEntry[] {
  const entries: PreviewEntry[] = [];
  for (const [index, row] of skippedRows.entries()) {
    if (index === 0)
      entries.push({ type: 'heading', key: 'skipped', title: `${skippedRows.length} skipped` });
    entries.push({
      type: 'skipped',
      key: `skipped:${index}`,
      row,
      position: getSegmentPosition(index, skippedRows.length),
    });
  }
  for (const [index, invitee] of invitees.entries()) {
    if (index === 0)
      entries.push({
        type: 'heading',
        key: 'invitees',
        title: formatGuestCount(invitees.length),
        hint: 'Name that other guests see',
      });
    entries.push({
      type: 'invitee',
      key: `invitee:${invitee.key}`,
      invitee,
      position: getSegmentPosition(index, invitees.length),
    });
  }
  return entries;
}

/** "86 guests · 6 without a number · 4 skipped" */
export function describeSelection(invitees: InviteeDraft[], skippedRows: SkippedRow[]): string {
  const nameOnlyCount = invitees.filter(({ phone }) => !phone).length;
  return [
    formatGuestCount(invitees.length),
    nameOnlyCount > 0 && `${nameOnlyCount} without a number`,
    skippedRows.length > 0 && `${skippedRows.length} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
}
