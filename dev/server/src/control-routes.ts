import type { Server } from '@potluck/server/build-server';
import type { SmsFailureKind } from '@potluck/server/infrastructure/adapter-interfaces/sms-sender';
import type { FakePushSender } from './fakes/fake-push-sender';
import type { FakeSmsSender } from './fakes/fake-sms-sender';
import type { OffsetClock } from './fakes/offset-clock';

interface ControlledFakes {
  clock: OffsetClock;
  smsSender: FakeSmsSender;
  pushSender: FakePushSender;
}

/** Lets an end-to-end test, which runs in another process, read and script the fakes. */
export function registerControlRoutes(
  { app, jobRunner }: Server,
  { clock, smsSender, pushSender }: ControlledFakes,
): void {
  app.get('/control/sms-messages', () => smsSender.sentMessages);
  app.get('/control/push-messages', () => pushSender.sentMessages);
  app.post<{ Body: { phone: string } }>('/control/sign-in-code', ({ body }) => ({
    code: smsSender.findLatestSignInCode(body.phone),
  }));
  app.post<{ Body: { phone: string; failureKind: SmsFailureKind | null } }>(
    '/control/sms-failure',
    ({ body }) => {
      if (body.failureKind) smsSender.failureKindByPhone.set(body.phone, body.failureKind);
      else smsSender.failureKindByPhone.delete(body.phone);
      return {};
    },
  );
  app.post<{ Body: { offsetMs: number } }>('/control/clock', ({ body }) => {
    clock.offsetMs = body.offsetMs;
    return {};
  });
  app.post('/control/pending-jobs', async () => {
    await jobRunner.runPendingJobs();
    return {};
  });
  app.post('/control/scheduled-tasks', async () => {
    await jobRunner.runScheduledTasks();
    return {};
  });
}
