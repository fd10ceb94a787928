/** An account. */
export interface SessionPrincipal {
  type: 'session';
  userId: string;
}

/** The holder of one participant's personal link. */
export interface LinkPrincipal {
  type: 'link';
  eventId: string;
  participantId: string;
}

export type Principal = SessionPrincipal | LinkPrincipal;

export type PrincipalIdentity = SessionPrincipal | Omit<LinkPrincipal, 'eventId'>;

/** Identifies a principal in storage keys and in the `X-Expected-Principal` header. */
export function getPrincipalKey(principal: PrincipalIdentity): string {
  return principal.type === 'session'
    ? `session:${principal.userId}`
    : `link:${principal.participantId}`;
}
