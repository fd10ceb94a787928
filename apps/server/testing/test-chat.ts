import { randomUUID } from 'node:crypto';

export async function sendTestMessage(client, { eventId }, body = 'Hello') {
  const { messages } = await client.callApi('sendMessage', {
    eventId,
    body: { id: randomUUID(), body },
  });
  return messages[0];
}

export function isMessageFrame({ type }) {
  return type === 'messageAdded';
}
