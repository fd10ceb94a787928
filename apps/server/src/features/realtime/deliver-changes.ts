import type { FastifyInstance } from 'fastify';
import { BatchProcessor } from '../../infrastructure/changes/batch-processor';
import type { Change } from '../../infrastructure/changes/change';
import { ChangeListener } from '../../infrastructure/changes/change-listener';
import type { ServerContext } from '../../infrastructure/server-context';
import type { ConnectionRegistry } from './connection-registry';
import { deliverEventChanges, sendEventChangedFrame } from './deliver-event-changes';
import { deliverMessages } from './deliver-messages';
import { closeRevokedConnections } from './revoked-connections';

const DELIVERY_INTERVAL_MS = 5;
const SERVICE_RESTART_CLOSE_CODE = 1012;

/** Turns a batch of changes into frames for this process's sockets, in at most three statements. */
async function deliverChanges(
  context: ServerContext,
  registry: ConnectionRegistry,
  changes: Change[],
): Promise<void> {
  const addedMessages = changes.filter((change) => change.type === 'messageAdded');
  if (addedMessages.length > 0) await deliverMessages(context, registry, addedMessages);

  const eventChanges = changes.filter((change) => change.type === 'eventChanged');
  if (eventChanges.length > 0) await deliverEventChanges(context, registry, eventChanges);

  for (const change of changes) {
    if (change.type !== 'viewerChanged' && change.type !== 'accessEnded') continue;
    sendEventChangedFrame(registry, [change], {
      type: 'eventChanged',
      eventId: change.eventId,
      eventVersion: change.eventVersion,
      changedResourceTypes: change.type === 'accessEnded' ? ['event', 'viewer'] : ['viewer'],
    });
  }

  const revocations = changes.filter(
    (change) => change.type === 'credentialsRevoked' || change.type === 'accessEnded',
  );
  await closeRevokedConnections(context, registry, revocations);
}

/** Delivers the changes that any process publishes, until `app` closes. */
export async function startChangeDelivery(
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

  app.addHook('onClose', async () => {
    await changeListener.close();
    await batchProcessor.waitUntilIdle();
  });
}
