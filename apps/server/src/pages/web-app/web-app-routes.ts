import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@potluck/contract/endpoint';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../../infrastructure/config/config';

// Expo puts a content hash in the name of every file under these directories.
const IMMUTABLE_PATH_PATTERN = /^\/(_expo\/static|assets)\//;

function buildContentSecurityPolicy(publicUrl: string): string {
  return [
    "default-src 'self'",
    // react-native-web inserts its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    `connect-src 'self' data: blob: ${publicUrl.replace(/^http/, 'ws')}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the browser build. A path without a dot is a route of the app. */
export async function registerWebAppRoutes(
  app: FastifyInstance,
  { webDirectory, publicUrl }: Config,
): Promise<void> {
  if (!webDirectory) return;
  const contentSecurityPolicy = buildContentSecurityPolicy(publicUrl);
  await app.register(fastifyStatic, {
    root: webDirectory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const pathname = `/${request.params['*']}`;
    if (`${pathname}/`.startsWith(`${API_PREFIX}/`)) return reply.callNotFound();
    return reply
      .header('content-security-policy', contentSecurityPolicy)
      .header(
        'cache-control',
        IMMUTABLE_PATH_PATTERN.test(pathname) ? 'public, max-age=31536000, immutable' : 'no-cache',
      )
      .sendFile(pathname.includes('.') ? pathname : '/index.html');
  });
}
