import type { EventChangedFrame } from '@potluck/contract/socket';
import { sql } from 'kysely';
import type { ServerContext } from '../../infrastructure/server-context';
import { sendFrameText, type ConnectionRegistry, type Recipient } from './connection-registry';

function mergeFramesByEventId(frames: EventChangedFrame[]): Map<string, EventChangedFrame> {
  const mergedFrames = new Map<string, EventChangedFrame>();
  for (const frame of frames) {
    const previousFrame = mergedFrames.get(frame.eventId) ?? frame;
    mergedFrames.set(frame.eventId, {
      ...frame,
      eventVersion: Math.max(previousFrame.eventVersion, frame.eventVersion),
      changedResourceTypes: [
        ...new Set([...previousFrame.changedResourceTypes, ...frame.changedResourceTypes]),
      ],
    });
  }
  return mergedFrames;
}

export function sendEventChangedFrame(
  registry: ConnectionRegistry,
  recipients: Recipient[],
  frame: EventChangedFrame,
): void {
  const frameText = JSON.stringify(frame);
  for (const recipient of recipients) {
    for (const connection of registry.findConnections(recipient))
      sendFrameText(connection, frameText);
  }
}

/** Sends one frame per event to its current participants. The frames hold no content. */
export async function deliverEventChanges(
  { database }: ServerContext,
  registry: ConnectionRegistry,
  frames: EventChangedFrame[],
): Promise<void> {
  const mergedFrames = mergeFramesByEventId(frames);
  const { rows } = await sql<{ eventId: string; recipients: Recipient[] }>`
    select event_id, json_agg(json_build_object('participantId', id, 'userId', user_id)) as recipients
    from participant where event_id = any(${[...mergedFrames.keys()]}) and removed_at is null
    group by event_id
  `.execute(database);
  for (const { eventId, recipients } of rows) {
    const frame = mergedFrames.get(eventId);
    if (frame) sendEventChangedFrame(registry, recipients, frame);
  }
}
