import { randomUUID } from 'node:crypto';

/** Returns the token of the new device. */
export async function registerTestDevice(user, token = `ExponentPushToken[${randomUUID()}]`) {
  await user.callApi('registerPushDevice', { body: { token, platform: 'ios' } });
  return token;
}

export async function listNotifications(user, type) {
  const { notifications } = await user.callApi('listNotifications');
  return notifications.filter((notification) => !type || notification.type === type);
}

/** Returns the participant as the host sees it. */
export async function getGuestRow({ eventId, host }, { participantId }) {
  const { participants } = await host.callApi('getEvent', { eventId });
  return participants.find(({ id }) => id === participantId);
}

export async function claimNewItem(guest, eventId, name, quantity = 1) {
  const itemId = randomUUID();
  await guest.callApi('createItem', {
    eventId,
    body: { id: itemId, name, category: 'food', quantityNeeded: quantity },
  });
  await guest.callApi('setItemClaim', { eventId, itemId, body: { quantity } });
}

export function listPushBodies(server, token) {
  return server.pushSender.listPushMessages(token).map(({ body }) => body);
}
