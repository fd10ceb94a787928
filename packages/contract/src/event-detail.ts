import type { CoverTheme } from '@potluck/domain/cover-theme';
import type { DietaryNeedCounts } from '@potluck/domain/dietary-needs';
import type { EventStatus } from '@potluck/domain/event-phase';
import type { EventSchedule } from '@potluck/domain/event-schedule';
import type { DeliveryStatus, ParticipantRole, Rsvp } from '@potluck/domain/participant';
import type { PermissionSubject } from '@potluck/domain/permissions';
import type { Principal } from '@potluck/domain/principal';
import { declareJsonResponse, type EndpointTable, type Versioned } from './endpoint';
import type { Item } from './items';

export interface EventHeader extends EventSchedule {
  id: string;
  name: string;
  description: string;
  coverTheme: CoverTheme;
  status: EventStatus;
  hostParticipantId: string;
  hostName: string;
  /** Counts changes of time or location. */
  scheduleRevision: number;
  /** The schedule before the latest such change. */
  previousSchedule: EventSchedule | null;
}

/** What every participant sees of another. */
export interface PublicParticipantFields {
  id: string;
  role: ParticipantRole;
  displayName: string;
  avatarUrl: string | null;
  rsvp: Rsvp;
  respondedAt: string | null;
  isRsvpEnteredByHost: boolean;
  adultCount: number;
  childCount: number;
}

/** Sent to hosts and to the participant concerned. */
export interface PersonalParticipantFields {
  phone: string | null;
  dietaryNeedCounts: DietaryNeedCounts;
  dietaryNote: string;
  confirmedScheduleRevision: number;
}

/** Sent to hosts only. */
export interface HostOnlyParticipantFields {
  contactName: string | null;
  deliveryStatus: DeliveryStatus;
  lastRemindedAt: string | null;
  reminderCount: number;
  hasAccountActed: boolean;
}

export type Participant = PublicParticipantFields &
  Partial<PersonalParticipantFields & HostOnlyParticipantFields>;

export interface EventViewer extends PermissionSubject {
  isChatMuted: boolean;
  unreadMessageCount: number;
}

/** For a declined viewer, `participants` holds only the viewer and the rest is empty. */
export interface EventDetail extends Versioned {
  event: EventHeader;
  viewerParticipantId: string;
  viewer: EventViewer;
  participants: Participant[];
  items: Item[];
  /** Sums over the participants who are going. */
  dietaryNeedTotals: DietaryNeedCounts;
}

export const eventDetailEndpoints = {
  getEvent: {
    method: 'GET',
    path: '/events/:eventId',
    access: 'participant',
    response: declareJsonResponse<EventDetail>(),
  },
  /** Tells a browser, which cannot read its cookies, as whom it acts in this event. */
  getEventPrincipal: {
    method: 'GET',
    path: '/events/:eventId/principal',
    access: 'participant',
    response: declareJsonResponse<{ principal: Principal }>(),
  },
} as const satisfies EndpointTable;
