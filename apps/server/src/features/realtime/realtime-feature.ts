import fastifyWebsocket from '@fastify/websocket';
import { idSchema } from '@potluck/contract/fields';
import { parseInput } from '@potluck/contract/parse-input';
import { SOCKET_PATH, SOCKET_PING_TEXT, type SocketFrame } from '@potluck/contract/socket';
import type { Feature } from '../../infrastructure/feature';
import { requireRequestPrincipal } from '../../infrastructure/http/request-principal';
import { ConnectionRegistry, sendFrameText, type Connection } from './connection-registry';
import { startChangeDelivery } from './deliver-changes';

const PING_INTERVAL_MS = 30_000;
const MAX_CLIENT_FRAME_BYTES = 1024;
const PONG_FRAME_TEXT = JSON.stringify({ type: 'pong' } satisfies SocketFrame);

function acceptSocket(registry: ConnectionRegistry, connection: Connection): void {
  const { socket } = connection;
  registry.addConnection(connection);
  socket.on('close', () => registry.removeConnection(connection));
  socket.on('pong', () => {
    connection.isPongPending = false;
  });
  socket.on('message', (data) => {
    if (data.toString() === SOCKET_PING_TEXT) sendFrameText(connection, PONG_FRAME_TEXT);
  });
}

export const realtimeFeature: Feature = {
  async registerHttp(app, context) {
    const registry = new ConnectionRegistry();
    await app.register(fastifyWebsocket, {
      options: { maxPayload: MAX_CLIENT_FRAME_BYTES },
      errorHandler({ message }, socket, request) {
        request.log.info({ reason: message }, 'socket closed after a client error');
        socket.terminate();
      },
      // A close handshake with a silent client would delay shutdown by 30 seconds.
      async preClose() {
        for (const { socket } of registry.listConnections()) socket.terminate();
      },
    });
    await startChangeDelivery(app, context, registry);
    const pingTimer = setInterval(() => registry.pingConnections(), PING_INTERVAL_MS);
    app.addHook('onClose', async () => clearInterval(pingTimer));

    app.decorateRequest('principal', null);
    app.get<{ Querystring: { eventId?: unknown } }>(
      SOCKET_PATH,
      {
        websocket: true,
        async preValidation(request) {
          const eventId = parseInput(idSchema.label('eventId'), request.query.eventId);
          request.setDecorator(
            'principal',
            await requireRequestPrincipal(context, request, eventId),
          );
        },
      },
      (socket, request) =>
        acceptSocket(registry, {
          socket,
          tcpSocket: request.socket,
          principal: request.getDecorator('principal'),
          isPongPending: false,
        }),
    );
  },
};
