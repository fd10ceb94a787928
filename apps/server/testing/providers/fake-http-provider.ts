import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/**
 * Starts a loopback HTTP server. `handleRequest` returns `{ status, body }`. While `provider.fault`
 * is set, it replaces the handler: a response, `'hang'` or `'reset'`.
 */
export async function startFakeHttpProvider(handleRequest) {
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    provider.requestCount += 1;
    const bytes = await buffer(request).catch(() => null);
    if (!bytes || provider.fault === 'hang') return;
    if (provider.fault === 'reset') return request.socket.destroy();

    const text = String(headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
    const { status, body } = provider.fault ?? handleRequest({ url, headers, text });
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const provider = {
    url: `http://127.0.0.1:${server.address().port}`,
    fault: null,
    requestCount: 0,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return provider;
}
