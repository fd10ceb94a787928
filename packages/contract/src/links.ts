import type { Principal } from '@potluck/domain/principal';
import { object } from 'yup';
import { declareJsonResponse, type EndpointTable, type Versioned } from './endpoint';
import { linkTokenSchema } from './fields';

export const LINK_ERROR_STATUSES = {
  /** The token is unknown, revoked or replaced. */
  LINK_NOT_FOUND: 404,
} as const;

export function buildPersonalLinkUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/i/${token}`;
}

export const linkEndpoints = {
  /** Returns as whom the caller acts in the link's event. */
  resolvePersonalLink: {
    method: 'POST',
    path: '/personal-links/resolve',
    access: 'public',
    bodySchema: object({ token: linkTokenSchema.required() }),
    response: declareJsonResponse<{ eventId: string; principal: Principal }>(),
  },
  getSharedLink: {
    method: 'GET',
    path: '/events/:eventId/participants/:participantId/link',
    access: 'participant',
    response: declareJsonResponse<{ url: string }>(),
  },
  /** Replaces both tokens of the participant. */
  revokePersonalLinks: {
    method: 'DELETE',
    path: '/events/:eventId/participants/:participantId/link',
    access: 'participant',
    response: declareJsonResponse<Versioned>(),
  },
} as const satisfies EndpointTable;
