import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { startTcpProxy } from './tcp-proxy';

/** Keeps objects in memory behind a proxy. `npm run test:s3` covers the protocol itself. */
export async function startFakeBucket() {
  const contentByPath = new Map();
  const server = createServer(async (request, response) => {
    if (request.method === 'PUT') contentByPath.set(request.url, await buffer(request));
    response.end(request.method === 'GET' ? contentByPath.get(request.url) : undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: server.address().port });
  onTestFinished(() => {
    proxy.refuseConnections();
    server.close();
  });
  return {
    proxy,
    settings: {
      S3_BUCKET_URL: `http://127.0.0.1:${proxy.port}/photos`,
      S3_ACCESS_KEY_ID: 'test-access-key',
      S3_SECRET_ACCESS_KEY: 'test-secret-key',
    },
  };
}
