import type { FastifyReply, FastifyRequest } from 'fastify';

/**
 * Node stops managing a connection that asks for an upgrade. After an ordinary response it would
 * stay open without a timeout, and keep the server from closing.
 */
export function closeUnupgradedConnection(request: FastifyRequest, reply: FastifyReply): void {
  if (!request.headers.upgrade) return;
  const { socket } = request;
  reply.header('connection', 'close');
  reply.raw.once('finish', () => socket.destroySoon());
  // An established WebSocket clears the socket's timeout.
  socket.once('timeout', () => socket.destroy());
}
