import type { Socket } from 'node:net';
import type { WebSocket } from '@fastify/websocket';
import {
  getEffectiveLink,
  type AuthenticatedPrincipal,
} from '../../infrastructure/access/authentication';

export interface Connection {
  socket: WebSocket;
  tcpSocket: Socket;
  principal: AuthenticatedPrincipal;
  isPongPending: boolean;
}

/** Identifies the connections of one person in one event. */
export interface Recipient {
  userId?: string | null;
  participantId?: string;
}

const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_CONNECTIONS_PER_PRINCIPAL = 50;

/** A client that does not read its frames is dropped; it catches up when it reconnects. */
export function sendFrameText({ socket, tcpSocket }: Connection, frameText: string): void {
  // The frames of one tick share a system call, so a process that falls behind catches up.
  tcpSocket.cork();
  process.nextTick(() => tcpSocket.uncork());
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frameText);
}

function getOwnerId({ principal }: Connection): string {
  return principal.type === 'session'
    ? principal.userId
    : getEffectiveLink(principal).participantId;
}

/** The open sockets of this process, by user id or, for a link, by participant id. */
export class ConnectionRegistry {
  private readonly connectionsByOwnerId = new Map<string, Connection[]>();

  get isEmpty(): boolean {
    return this.connectionsByOwnerId.size === 0;
  }

  addConnection(connection: Connection): void {
    const connections = [...this.getOwnerConnections(getOwnerId(connection)), connection];
    if (connections.length > MAX_CONNECTIONS_PER_PRINCIPAL) connections.shift()?.socket.terminate();
    this.connectionsByOwnerId.set(getOwnerId(connection), connections);
  }

  removeConnection(connection: Connection): void {
    const ownerId = getOwnerId(connection);
    const connections = this.getOwnerConnections(ownerId).filter(
      (candidate) => candidate !== connection,
    );
    if (connections.length === 0) this.connectionsByOwnerId.delete(ownerId);
    else this.connectionsByOwnerId.set(ownerId, connections);
  }

  findConnections({ userId, participantId }: Recipient): Connection[] {
    return this.getOwnerConnections(userId).concat(this.getOwnerConnections(participantId));
  }

  listConnections(): Connection[] {
    return [...this.connectionsByOwnerId.values()].flat();
  }

  /** Drops the sockets that did not respond to the previous call's ping. */
  pingConnections(): void {
    for (const connection of this.listConnections()) {
      if (connection.isPongPending) connection.socket.terminate();
      else connection.socket.ping();
      connection.isPongPending = true;
    }
  }

  private getOwnerConnections(ownerId: string | null | undefined): Connection[] {
    return (ownerId && this.connectionsByOwnerId.get(ownerId)) || [];
  }
}
