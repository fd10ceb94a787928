import type { ExpoPushMessage } from 'expo-server-sdk';
import type { PushMessage } from '../infrastructure/adapter-interfaces/push-sender';

// Apple and Google accept 4,096 bytes. Expo adds fields of its own and may repeat the text.
const MAX_BODY_BYTES = 1024;
const ELLIPSIS = '…';

const graphemeSegmenter = new Intl.Segmenter();

function countJsonBytes(text: string): number {
  return Buffer.byteLength(JSON.stringify(text)) - '""'.length;
}

function truncateBody(body: string): string {
  if (countJsonBytes(body) <= MAX_BODY_BYTES) return body;
  let byteCount = countJsonBytes(ELLIPSIS);
  let truncatedBody = '';
  for (const { segment } of graphemeSegmenter.segment(body)) {
    byteCount += countJsonBytes(segment);
    if (byteCount > MAX_BODY_BYTES) break;
    truncatedBody += segment;
  }
  return truncatedBody + ELLIPSIS;
}

export function buildExpoPushMessage({ token, body, ...fields }: PushMessage): ExpoPushMessage {
  return { ...fields, to: token, body: truncateBody(body), priority: 'high', sound: 'default' };
}
