import type { IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import fastifyHttpProxy from '@fastify/http-proxy';
import { API_PREFIX } from '@potluck/contract/endpoint';
import type { FastifyInstance } from 'fastify';

const METRO_HOST = '127.0.0.1';

function isApiRequest({ url = '' }: { url?: string }): boolean {
  return url.startsWith(`${API_PREFIX}/`);
}

function forwardUpgrade(
  metroPort: number,
  request: IncomingMessage,
  socket: Duplex,
  head: Buffer,
): void {
  const headerLines = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${String(value)}\r\n`,
  );
  const metroSocket = connect(metroPort, METRO_HOST);
  metroSocket.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
  metroSocket.write(head);
  pipeline(socket, metroSocket, socket, () => metroSocket.destroy());
}

/** Passes to Metro whatever the server has no route for, so that one origin serves everything. */
export async function registerMetroProxy(app: FastifyInstance, metroPort: number): Promise<void> {
  app.removeAllContentTypeParsers();
  await app.register(fastifyHttpProxy, {
    upstream: `http://${METRO_HOST}:${metroPort}`,
    httpMethods: ['GET', 'HEAD', 'POST'],
    preHandler(request, reply, done) {
      if (isApiRequest(request)) return reply.callNotFound();
      // Fast Refresh evaluates the code that it receives.
      reply.raw.removeHeader('content-security-policy');
      done();
    },
    replyOptions: {
      rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }),
    },
  });

  // @fastify/websocket takes every upgrade, which leaves none for the proxy's `websocket` option.
  const apiUpgradeListeners = app.server.listeners('upgrade');
  app.server.removeAllListeners('upgrade').on('upgrade', (request, socket, head) => {
    if (!isApiRequest(request)) return forwardUpgrade(metroPort, request, socket, head);
    for (const handleUpgrade of apiUpgradeListeners) handleUpgrade(request, socket, head);
  });
}
