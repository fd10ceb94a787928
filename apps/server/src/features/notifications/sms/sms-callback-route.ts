import { API_PREFIX } from '@potluck/contract/endpoint';
import { ApiError } from '@potluck/contract/errors';
import { notificationIdSchema } from '@potluck/contract/notifications';
import { parseInput } from '@potluck/contract/parse-input';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import type { Config } from '../../../infrastructure/config/config';
import type { ServerContext } from '../../../infrastructure/server-context';
import { recordLateSmsFailure } from '../delivery/record-results';
import { setSmsOptOut } from './sms-opt-out';

/** Receives delivery statuses, and replies such as STOP when it is the sender's inbound webhook. */
const SMS_CALLBACK_PATH = `${API_PREFIX}/sms-callbacks`;

const querySchema = object({ notificationId: notificationIdSchema });

export function buildStatusCallbackUrl({ publicUrl }: Config, notificationId: string): string {
  return `${publicUrl}${SMS_CALLBACK_PATH}?notificationId=${notificationId}`;
}

export async function registerSmsCallbackRoute(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, formText, done) => done(null, formText),
  );
  app.post(SMS_CALLBACK_PATH, async (request, reply) => {
    const callbacks = context.smsSender.parseCallback?.({
      url: `${context.config.publicUrl}${request.url}`,
      headers: request.headers,
      form: new URLSearchParams(typeof request.body === 'string' ? request.body : ''),
    });
    if (!callbacks) throw new ApiError('FORBIDDEN', 'the callback has no valid signature');

    const { notificationId } = parseInput(querySchema, request.query);
    for (const callback of callbacks) {
      if (callback.type === 'optOutChanged') {
        await setSmsOptOut(context, callback.phone, callback.isOptedOut);
      } else if (notificationId) await recordLateSmsFailure(context, notificationId);
    }
    // An inbound webhook must return TwiML. This one sends no reply.
    return reply.type('text/xml').send('<Response/>');
  });
}
