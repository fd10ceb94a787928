import { constants as zlibConstants } from 'node:zlib';
import fastifyCompress, { type FastifyCompressOptions } from '@fastify/compress';
import fastifyFormbody from '@fastify/formbody';
import { getErrorResponseMessage } from '@potluck/contract/error-wording';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { convertToApiError, setErrorStatus } from '../../infrastructure/http/error-handler';
import { sendPage } from '../document/send-page';
import { Cover } from './cover';
import { LINK_PAGE_STYLE_SHEET } from './link-page-styles';

// Every page is personal, so it is compressed per request. The default levels save a tenth of the
// bytes for more than twice the CPU, and a stream costs more than compressing a page in one call.
const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: 1 },
  syncThreshold: 128 * 1024,
  globalDecompression: false,
};

function sendErrorPage(thrownError: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const error = convertToApiError(thrownError);
  if (error.statusCode >= 500) request.log.error({ err: thrownError }, 'request failed');
  const isLinkInvalid = error.code === 'LINK_NOT_FOUND' || error.code === 'EVENT_NOT_FOUND';
  const title = isLinkInvalid ? 'This link no longer works' : "That didn't work";
  return sendPage(setErrorStatus(reply, error), {
    title,
    styleSheet: LINK_PAGE_STYLE_SHEET,
    body: (
      <main>
        <Cover theme="plain" />
        <div class="content">
          <h1>{title}</h1>
          <p>
            {isLinkInvalid
              ? 'The host may have replaced it or deleted the event. Ask them for a new link. If you have an account, sign in to find your events.'
              : getErrorResponseMessage(error)}
          </p>
          <a class="button" href={isLinkInvalid ? '/' : '?'}>
            {isLinkInvalid ? 'Open Potluck' : 'Try again'}
          </a>
        </div>
      </main>
    ),
  });
}

/** Makes `app` accept HTML forms only, compress its pages and render errors as pages. */
export async function configureLinkPageScope(app: FastifyInstance): Promise<void> {
  app.setErrorHandler(sendErrorPage);
  // A link that is copied out of a sentence often includes the punctuation after it.
  app.addHook<{ Params: { token: string } }>('onRequest', ({ params }, _reply, done) => {
    params.token = params.token.replace(/[^\w-]+$/, '');
    done();
  });
  app.removeAllContentTypeParsers();
  await app.register(fastifyFormbody, {
    parser: (text) => Object.fromEntries(new URLSearchParams(text)),
  });
  await app.register(fastifyCompress, COMPRESSION_OPTIONS);
}
