import { createSigner, createVerifier, TokenError } from 'fast-jwt';

export interface SessionClaims {
  userId: string;
  sessionId: string;
}

export interface SessionTokenCodec {
  signToken(claims: SessionClaims): string;
  /** Checks the signature only; the `session` row decides expiry and revocation. */
  verifyToken(token: string): SessionClaims | null;
}

export function createSessionTokenCodec(secret: string): SessionTokenCodec {
  const signPayload = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  const verifyPayload = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['sub', 'sid'],
  });
  return {
    signToken: ({ userId, sessionId }) => signPayload({ sub: userId, sid: sessionId }),
    verifyToken(token) {
      try {
        const payload: { sub: string; sid: string } = verifyPayload(token);
        return { userId: payload.sub, sessionId: payload.sid };
      } catch (error) {
        if (error instanceof TokenError) return null;
        throw error;
      }
    },
  };
}
