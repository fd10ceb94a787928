import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import type { Item, ItemClaim } from '@potluck/contract/items';
import { buildPersonalLinkUrl } from '@potluck/contract/links';
import { findClaim } from '@potluck/domain/item';
import { isPermitted, type EventAction } from '@potluck/domain/permissions';
import type { FastifyRequest } from 'fastify';
import { prepareEventDetail } from '../../features/event-detail/get-event-detail';
import { createLinkNotFoundError } from '../../features/links/link-errors';
import { findSmsRecipient } from '../../features/links/link-sms-opt-out';
import type { AuthenticatedLink } from '../../infrastructure/access/authentication';
import type { ServerContext } from '../../infrastructure/server-context';
import type { FormFailure, FormFields } from '../link-page/form-submission';
import type { LinkPageView } from '../link-page/send-link-page';
import { createTimeView } from '../link-page/time-format';
import type { FormName } from './invitation-forms';

/** The page has no script, so its state is in the URL. The values are only compared. */
interface InvitationQuery {
  /** The name of the form that was just saved. */
  saved?: unknown;
  /** The id of the item whose claim is being edited. */
  edit?: unknown;
  /** `decline` asks before claims are released; `all` lists every item; `diet` opens the needs form. */
  view?: unknown;
}

export interface InvitationRoute {
  Params: { token: string };
  Querystring: InvitationQuery;
  Body: FormFields | undefined;
}

export interface ClaimedItem {
  item: Item;
  claim: ItemClaim;
}

export interface InvitationView extends EventDetail, Omit<LinkPageView, 'event'> {
  /** The holder of the link. */
  guest: Participant;
  claimedItems: ClaimedItem[];
  pagePath: string;
  query: InvitationQuery;
  /** Absent unless this link may change the opt-out. */
  isSmsOptedOut?: boolean;
  isPermitted(action: EventAction): boolean;
}

export interface ViewProps {
  view: InvitationView;
}

// With any other error the submitted form may be gone from the page, so it shows at the top.
const INLINE_ERROR_CODES = [
  'INVALID_INPUT',
  'CLAIM_EXCEEDS_REMAINING',
  'ITEM_LIMIT_REACHED',
  'NOT_FOUND',
];

export function isInlineFailure({ error }: FormFailure): boolean {
  return INLINE_ERROR_CODES.includes(error.code);
}

export function findFormFailure(
  { failure }: InvitationView,
  formName: FormName,
): FormFailure | undefined {
  return failure?.fields.form === formName && isInlineFailure(failure) ? failure : undefined;
}

/** Returns a function that builds the view, for the same reason as `prepareEventDetail`. */
export async function prepareInvitationView(
  context: ServerContext,
  request: FastifyRequest<InvitationRoute>,
  link: AuthenticatedLink,
  failure?: FormFailure,
): Promise<() => InvitationView> {
  const [buildDetail, smsRecipient] = await Promise.all([
    prepareEventDetail(context, { principal: link, eventId: link.eventId }),
    findSmsRecipient(context, link),
  ]);
  return () => {
    const detail = buildDetail();
    const guest = detail.participants.find(({ id }) => id === detail.viewerParticipantId);
    if (!guest) throw createLinkNotFoundError();
    const now = context.clock.getNow();
    return {
      guest,
      ...detail,
      claimedItems: detail.items.flatMap((item) => {
        const claim = findClaim(item, guest.id);
        return claim ? { item, claim } : [];
      }),
      pageUrl: buildPersonalLinkUrl(context.config.publicUrl, link.token),
      pagePath: buildPersonalLinkUrl('', link.token),
      query: request.query,
      ...createTimeView(request, detail.event, now),
      failure,
      isSmsOptedOut: smsRecipient?.isOptedOut,
      isPermitted: (action) =>
        isPermitted(action, { subject: detail.viewer, event: detail.event, now }),
    };
  };
}
