import { notificationEndpoints } from '@potluck/contract/notifications';
import { SECONDS_PER_HOUR } from '../../infrastructure/durations';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { listNotifications, markNotificationsRead } from './list-notifications';
import { pruneNotifications } from './prune-notifications';
import { registerPushDevice, unregisterPushDevice } from './push/push-devices';
import { checkPushReceipts } from './push/push-receipts';
import { pushWorker } from './push/push-worker';
import { chatBurstWorker } from './queueing/chat-burst-worker';
import { registerSmsCallbackRoute } from './sms/sms-callback-route';
import { smsWorker } from './sms/sms-worker';

export const notificationsFeature: Feature = {
  routes: [
    defineRoute(notificationEndpoints.listNotifications, ({ context, session, query }) =>
      listNotifications(context, session.userId, query.beforeId),
    ),
    defineRoute(notificationEndpoints.markNotificationsRead, async ({ context, session, body }) => {
      await markNotificationsRead(context, session.userId, body.throughId);
      return {};
    }),
    defineRoute(notificationEndpoints.registerPushDevice, async ({ context, session, body }) => {
      await registerPushDevice(context, session, body);
      return {};
    }),
    defineRoute(notificationEndpoints.unregisterPushDevice, async ({ context, session }) => {
      await unregisterPushDevice(context, session);
      return {};
    }),
  ],
  registerHttp: registerSmsCallbackRoute,
  queueWorkers: [chatBurstWorker, pushWorker, smsWorker],
  scheduledTasks: [
    { name: 'check-push-receipts', intervalSeconds: 60, runTask: checkPushReceipts },
    { name: 'prune-notifications', intervalSeconds: SECONDS_PER_HOUR, runTask: pruneNotifications },
  ],
};
