import { CREDENTIAL_REVOKED_CLOSE_CODE } from '@potluck/contract/socket';
import { sql } from 'kysely';
import { getEffectiveLink } from '../../infrastructure/access/authentication';
import type { ServerContext } from '../../infrastructure/server-context';
import type { Connection, ConnectionRegistry, Recipient } from './connection-registry';

export function getCredential({ principal }: Connection): string {
  return principal.type === 'session' ? principal.sessionId : getEffectiveLink(principal).token;
}

/** Closes the sockets of `recipients` whose session or link no longer exists. */
export async function closeRevokedConnections(
  { database }: ServerContext,
  registry: ConnectionRegistry,
  recipients: Recipient[],
): Promise<void> {
  const connections = recipients.flatMap((recipient) => registry.findConnections(recipient));
  if (connections.length === 0) return;
  const userIds = recipients.flatMap(({ userId }) => userId ?? []);
  const participantIds = recipients.flatMap(({ participantId }) => participantId ?? []);
  const { rows } = await sql<{ credential: string }>`
    select id::text as credential from session where user_id = any(${userIds})
    union all
    select unnest(array[sms_link_token, shared_link_token]) from participant
    where id = any(${participantIds}) and removed_at is null
  `.execute(database);
  const validCredentials = new Set(rows.map(({ credential }) => credential));
  for (const connection of connections) {
    if (!validCredentials.has(getCredential(connection)))
      connection.socket.close(CREDENTIAL_REVOKED_CLOSE_CODE);
  }
}
