import type { Participant } from '@potluck/contract/event-detail';
import type { Item } from '@potluck/contract/items';
import { getClaimServingCount } from '@potluck/domain/item';
import { formatDeclarationCell } from '@potluck/domain/menu/dish-tags';
import { CATEGORY_LABELS, COURSE_LABELS, formatNeedCounts } from '@potluck/domain/menu/labels';
import { RSVP_LABELS } from '@potluck/domain/participant-text';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import type { HostReport, ReportClaim } from './get-host-report';
import { serializeCsv, type CsvRow } from './serialize-csv';

const COLUMNS = [
  'Type',
  'Name',
  'Contact name',
  'Phone',
  'Answer',
  'Adults',
  'Children',
  'Dietary needs',
  'Note',
  'Item',
  'Category',
  'Course',
  'Dish',
  'Quantity',
  'Unit',
  'Servings',
  'Declared by the cook',
] as const;
type ExportRow = CsvRow<(typeof COLUMNS)[number]>;

/** `(+1) 202 555 0143`: a spreadsheet reads a leading plus sign as a formula or a number. */
function formatPhoneCell(phone: string): string {
  return formatPhoneNumber(phone).replace(/^\+\d+/, '($&)');
}

function buildPartyCells(participant: Participant): ExportRow {
  return {
    Adults: participant.adultCount,
    Children: participant.childCount,
    'Dietary needs': formatNeedCounts(participant.dietaryNeedCounts ?? {}).join(', '),
  };
}

function buildParticipantRow(participant: Participant): ExportRow {
  return {
    Type: 'Guest',
    Name: participant.displayName,
    'Contact name': participant.contactName,
    Phone: participant.phone && formatPhoneCell(participant.phone),
    Answer: RSVP_LABELS[participant.rsvp],
    ...(participant.rsvp !== 'declined' && buildPartyCells(participant)),
    Note: participant.dietaryNote,
  };
}

function buildItemCells(item: Item): ExportRow {
  return {
    Item: item.name,
    Category: CATEGORY_LABELS[item.category],
    Course: item.course && COURSE_LABELS[item.course],
    Unit: item.unit,
  };
}

function buildClaimRow({ item, claim, claimant }: ReportClaim): ExportRow {
  return {
    Type: 'Bringing',
    Name: claimant.displayName,
    Answer: RSVP_LABELS[claimant.rsvp],
    ...buildItemCells(item),
    Dish: claim.dishName,
    Quantity: claim.quantity,
    Servings: getClaimServingCount(item, claim) || null,
    'Declared by the cook': formatDeclarationCell(item, claim),
  };
}

function buildRemainderRow(item: Item): ExportRow {
  return { Type: 'Still needed', ...buildItemCells(item), Quantity: item.remainingQuantity };
}

/** One table that filters by `Type`. No count appears in two rows, so every column can be summed. */
export function buildCsvExport({ participants, claims, items }: HostReport): string {
  return serializeCsv(COLUMNS, [
    ...participants.map(buildParticipantRow),
    ...claims.map(buildClaimRow),
    ...items.filter((item) => item.remainingQuantity > 0).map(buildRemainderRow),
  ]);
}
