import fastifyWebsocket from '@fastify/websocket';
import { idSchema } from '@potluck/contract/fields';
import { parseInput } from '@potluck/contract/parse-input';
import { SOCKET_PATH, SOCKET_PING_TEXT, type SocketFrame } from '@potluck/contract/socket';
import type { FastifyInstance } from 'fastify';
import { BatchProcessor } from '../../infrastructure/changes/batch-processor';
import { ChangeListener } from '../../infrastructure/changes/change-listener';
import type { Change } from '../../infrastructure/changes/change-publisher';
import type { Feature } from '../../infrastructure/feature';
import { requireRequestPrincipal } from '../../infrastructure/http/request-principal';
import type { ServerContext } from '../../infrastructure/server-context';
import { ConnectionRegistry, sendFrameText, type Connection } from './connection-registry';
import { deliverChanges } from './deliver-changes';

const PING_INTERVAL_MS = 30_000;
const DELIVERY_INTERVAL_MS = 5;
const MAX_CLIENT_FRAME_BYTES = 1024;
const SERVICE_RESTART_CLOSE_CODE = 1012;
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

async function startChangeDelivery(
  app: FastifyInstance,
  context: ServerContext,
  registry: ConnectionRegistry,
): Promise<void> {
  // A client catches up through the ordinary reads whenever it reconnects.
  function restartConnections(): void {
    for (const { socket } of registry.listConnections()) socket.close(SERVICE_RESTART_CLOSE_CODE);
  }

  const batchProcessor = new BatchProcessor<Change>(
    (changes) =>
      deliverChanges(context, registry, changes).catch((error: unknown) => {
        context.logger.error({ err: error }, 'change delivery failed');
        restartConnections();
      }),
    DELIVERY_INTERVAL_MS,
  );
  const changeListener = new ChangeListener({
    databaseUrl: context.config.databaseUrl,
    pool: context.database.pool,
    logger: context.logger,
    onChange(change) {
      if (!registry.isEmpty) batchProcessor.addEntry(change);
    },
    onChangesMissed: restartConnections,
  });
  await changeListener.start();
  const pingTimer = setInterval(() => registry.pingConnections(), PING_INTERVAL_MS);

  app.addHook('onClose', async () => {
    clearInterval(pingTimer);
    await changeListener.close();
    await batchProcessor.waitUntilIdle();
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
