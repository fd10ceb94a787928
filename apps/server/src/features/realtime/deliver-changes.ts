import type { Change } from '../../infrastructure/changes/change-publisher';
import type { ServerContext } from '../../infrastructure/server-context';
import type { ConnectionRegistry } from './connection-registry';
import { deliverEventChanges, sendEventChangedFrame } from './deliver-event-changes';
import { deliverMessages } from './deliver-messages';
import { closeRevokedConnections } from './revoked-connections';

/** Turns a batch of changes into frames for this process's sockets, in at most three statements. */
export async function deliverChanges(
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
