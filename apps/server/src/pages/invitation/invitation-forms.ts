import { eventEndpoints } from '@potluck/contract/events';
import { createEnumSchema, idSchema } from '@potluck/contract/fields';
import { createItemSchema, setItemClaimSchema } from '@potluck/contract/items';
import { parseInput } from '@potluck/contract/parse-input';
import { renameParticipantSchema, setRsvpSchema } from '@potluck/contract/rsvp';
import { DIETARY_NEEDS } from '@potluck/domain/dietary-needs';
import { createItemForNeed } from '@potluck/domain/menu/requested-need';
import { confirmScheduleChange } from '../../features/events/confirm-schedule-change';
import { createItem } from '../../features/items/create-items';
import { setItemClaim } from '../../features/items/set-item-claim';
import { setSmsOptOutByLink } from '../../features/links/link-sms-opt-out';
import { renameParticipant } from '../../features/rsvp/rename-participant';
import { setRsvp } from '../../features/rsvp/set-rsvp';
import type { AuthenticatedLink } from '../../infrastructure/access/authentication';
import type { ServerContext } from '../../infrastructure/server-context';
import { parseNumberField, type FormFields } from '../link-page/form-submission';
import { parseDishTagFields } from './items/dish-tag-fields';

export const FORM_NAMES = [
  'rsvp',
  'partySize',
  'dietaryNeeds',
  'name',
  'claim',
  'dish',
  'item',
  'neededItem',
  'scheduleChange',
  'smsOptOut',
  'smsOptIn',
] as const;
export type FormName = (typeof FORM_NAMES)[number];

interface LinkCaller {
  principal: AuthenticatedLink;
  eventId: string;
}

type FormHandler = (
  context: ServerContext,
  caller: LinkCaller,
  fields: FormFields,
) => Promise<unknown>;

const formNameSchema = createEnumSchema(FORM_NAMES).required();
const dietaryNeedSchema = createEnumSchema(DIETARY_NEEDS).required();
const claimFormSchema = setItemClaimSchema.shape({ itemId: idSchema.required() });

function submitRsvp(context: ServerContext, caller: LinkCaller, input: object) {
  return setRsvp(context, caller, 'me', parseInput(setRsvpSchema, input));
}

function submitClaim(
  context: ServerContext,
  caller: LinkCaller,
  fields: FormFields,
  dishFields: object,
) {
  const input = {
    itemId: fields.itemId,
    quantity: parseNumberField(fields.quantity),
    ...dishFields,
  };
  return setItemClaim(context, caller, {
    ...parseInput(claimFormSchema, input),
    participantId: 'me',
  });
}

/** Each handler converts form fields to the input of the operation that the API also calls. */
const FORM_HANDLERS: Record<FormName, FormHandler> = {
  rsvp: (context, caller, { rsvp }) => submitRsvp(context, caller, { rsvp }),
  partySize: (context, caller, { rsvp, adultCount, childCount }) =>
    submitRsvp(context, caller, {
      rsvp,
      adultCount: parseNumberField(adultCount) ?? 0,
      childCount: parseNumberField(childCount) ?? 0,
    }),
  dietaryNeeds: (context, caller, fields) =>
    submitRsvp(context, caller, {
      rsvp: fields.rsvp,
      dietaryNeedCounts: Object.fromEntries(
        DIETARY_NEEDS.map((need) => [need, parseNumberField(fields[need]) ?? 0]),
      ),
      dietaryNote: fields.dietaryNote,
    }),
  name: (context, caller, fields) =>
    renameParticipant(
      context,
      caller,
      'me',
      parseInput(renameParticipantSchema, fields).displayName,
    ),
  // Without tags in the form, a repeated tap keeps what the cook has declared since.
  claim: (context, caller, fields) =>
    submitClaim(
      context,
      caller,
      fields,
      DIETARY_NEEDS.some((need) => fields[need]) ? parseDishTagFields(fields) : {},
    ),
  dish: (context, caller, fields) =>
    submitClaim(context, caller, fields, {
      ...parseDishTagFields(fields),
      dishName: fields.dishName,
      servingCountPerUnit: parseNumberField(fields.servingCountPerUnit) ?? null,
    }),
  item: (context, caller, { id, name, category, course, ...fields }) => {
    const quantityNeeded = parseNumberField(fields.quantityNeeded);
    const claimQuantity = fields.shouldClaim ? quantityNeeded : 0;
    const input = { id, name, category, course: course || null, quantityNeeded, claimQuantity };
    return createItem(context, caller, parseInput(createItemSchema, input));
  },
  neededItem: (context, caller, { id, need }) => {
    const input = { ...createItemForNeed(parseInput(dietaryNeedSchema, need)), id };
    return createItem(context, caller, parseInput(createItemSchema, input));
  },
  scheduleChange: (context, caller, fields) => {
    const input = { scheduleRevision: parseNumberField(fields.scheduleRevision) };
    return confirmScheduleChange(
      context,
      caller,
      parseInput(eventEndpoints.confirmScheduleChange.bodySchema, input),
    );
  },
  smsOptOut: (context, { principal }) => setSmsOptOutByLink(context, principal, true),
  smsOptIn: (context, { principal }) => setSmsOptOutByLink(context, principal, false),
};

export async function submitInvitationForm(
  context: ServerContext,
  link: AuthenticatedLink,
  fields: FormFields,
): Promise<FormName> {
  const formName = parseInput(formNameSchema, fields.form);
  await FORM_HANDLERS[formName](context, { principal: link, eventId: link.eventId }, fields);
  return formName;
}
