import type { FastifyInstance } from 'fastify';
import { authFeature } from './features/auth/auth-feature';
import { chatFeature } from './features/chat/chat-feature';
import { eventDetailFeature } from './features/event-detail/event-detail-feature';
import { eventsFeature } from './features/events/events-feature';
import { exportsFeature } from './features/exports/exports-feature';
import { invitationsFeature } from './features/invitations/invitations-feature';
import { itemsFeature } from './features/items/items-feature';
import { linksFeature } from './features/links/links-feature';
import { moderationFeature } from './features/moderation/moderation-feature';
import { notificationsFeature } from './features/notifications/notifications-feature';
import { photosFeature } from './features/photos/photos-feature';
import { profileFeature } from './features/profile/profile-feature';
import { realtimeFeature } from './features/realtime/realtime-feature';
import { remindersFeature } from './features/reminders/reminders-feature';
import { rsvpFeature } from './features/rsvp/rsvp-feature';
import { serviceFeature } from './features/service/service-feature';
import { createSessionTokenCodec } from './infrastructure/access/session-token';
import { ChangePublisher } from './infrastructure/changes/change-publisher';
import { createHttpServer } from './infrastructure/http/create-http-server';
import { registerRoutes } from './infrastructure/http/register-routes';
import { JobRunner } from './infrastructure/job-runner';
import type { ServerContext, ServerDependencies } from './infrastructure/server-context';
import { pagesFeature } from './pages/pages-feature';
import { printFeature } from './pages/print/print-feature';
import { privacyFeature } from './pages/privacy/privacy-feature';

const features = [
  authFeature,
  chatFeature,
  eventDetailFeature,
  eventsFeature,
  exportsFeature,
  invitationsFeature,
  itemsFeature,
  linksFeature,
  moderationFeature,
  notificationsFeature,
  photosFeature,
  profileFeature,
  realtimeFeature,
  remindersFeature,
  rsvpFeature,
  serviceFeature,
  pagesFeature,
  printFeature,
  privacyFeature,
];

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
  jobRunner: JobRunner;
}

/**
 * Assembles the server on a migrated database. The entry point calls `app.listen` and
 * `jobRunner.start`; `app.close` stops everything except `dependencies`.
 */
export async function buildServer(dependencies: ServerDependencies): Promise<Server> {
  const { config, database } = dependencies;
  const app = await createHttpServer(config);
  const context: ServerContext = {
    ...dependencies,
    logger: app.log,
    changePublisher: new ChangePublisher(database, app.log),
    sessionTokenCodec: createSessionTokenCodec(config.sessionSecret),
  };

  const queueWorkers = features.flatMap((feature) => feature.queueWorkers ?? []);
  const scheduledTasks = features.flatMap((feature) => feature.scheduledTasks ?? []);
  const jobRunner = new JobRunner(context, queueWorkers, scheduledTasks);
  app.addHook('onClose', async () => {
    await jobRunner.stop();
    await context.changePublisher.close();
  });

  for (const { routes = [], registerHttp } of features) {
    registerRoutes(app, context, routes);
    if (registerHttp) await app.register((scope) => registerHttp(scope, context));
  }
  return { app, context, jobRunner };
}
