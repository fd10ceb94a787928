import { notificationEndpoints } from '@potluck/contract/notifications';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { SECONDS_PER_HOUR } from '../../infrastructure/rate-limit';
import { chatBurstWorker } from './chat-burst-worker';
import { checkPushReceipts } from './delivery/push-receipts';
import { pushWorker } from './delivery/push-worker';
import { registerSmsCallbackRoute } from './delivery/sms-callback-route';
import { smsWorker } from './delivery/sms-worker';
import { listNotifications, markNotificationsRead } from './list-notifications';
import { pruneNotifications } from './prune-records';
import { registerPushDevice, unregisterPushDevice } from './push-devices';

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
