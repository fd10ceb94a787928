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

export function listPushBodies(server, token) {
  return server.pushSender.listPushMessages(token).map(({ body }) => body);
}
