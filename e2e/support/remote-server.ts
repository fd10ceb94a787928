import { OffsetClock } from '@potluck/dev-server/fakes/offset-clock';
import { createDatabase } from '@potluck/server/database/database';
import { createSessionTokenCodec } from '@potluck/server/infrastructure/access/session-token';
import { ChangePublisher } from '@potluck/server/infrastructure/changes/change-publisher';

const DATABASE_POOL_SIZE = 2;

/** Sends over HTTP what Fastify's `inject` sends in process, and returns the same fields. */
async function sendHttpRequest(origin, { method, url, headers, payload }) {
  const isJson =
    payload !== undefined && !(payload instanceof FormData) && !Buffer.isBuffer(payload);
  const response = await fetch(`${origin}${url}`, {
    method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(payload) : payload,
  });
  const rawPayload = Buffer.from(await response.arrayBuffer());
  return {
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
    rawPayload,
    json: () => JSON.parse(rawPayload.toString()),
  };
}

/** Connects to a server process. The functions of `@potluck/server/testing/test-data` accept the result. */
export function connectToServer({ url, databaseUrl, photoDirectory, sessionSecret }) {
  const clock = new OffsetClock();
  const database = createDatabase(databaseUrl, DATABASE_POOL_SIZE);

  async function callControlRoute(routeName, payload = undefined) {
    const response = await sendHttpRequest(url, {
      method: payload ? 'POST' : 'GET',
      url: `/control/${routeName}`,
      payload,
    });
    if (response.statusCode !== 200)
      throw new Error(`control route ${routeName} returned ${response.statusCode}`);
    return response.json();
  }

  async function listSmsMessages(phone) {
    return (await callControlRoute('sms-messages')).filter(({ to }) => to === phone);
  }

  return {
    url,
    clock,
    database,
    photoDirectory,
    app: { inject: (options) => sendHttpRequest(url, options) },
    context: {
      clock,
      database,
      changePublisher: new ChangePublisher(database, console),
      sessionTokenCodec: createSessionTokenCodec(sessionSecret),
    },
    listSmsMessages,
    listPushMessages: () => callControlRoute('push-messages'),
    findLatestSignInCode: async (phone) => (await callControlRoute('sign-in-code', { phone })).code,
    /** A `failureKind` of `null` makes sends to `phone` succeed again. */
    setSmsFailure: (phone, failureKind) => callControlRoute('sms-failure', { phone, failureKind }),
    runPendingJobs: () => callControlRoute('pending-jobs', {}),
    runScheduledTasks: () => callControlRoute('scheduled-tasks', {}),
    async setClockOffset(offsetMs) {
      clock.offsetMs = offsetMs;
      await callControlRoute('clock', { offsetMs });
    },
  };
}
