import { LIGHT_COLORS } from '@potluck/theme/tokens';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { BASE_CSS } from './base-styles';
import { createStyleSheet, type InlineSource } from './inline-source';

const BASE_STYLE_SHEET = createStyleSheet(BASE_CSS);

// An inline icon saves the request for /favicon.ico, which outweighs a page.
const ICON_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'><path fill='${LIGHT_COLORS.accent}' d='M2 5q1-2 5-2V1h2v2q4 0 5 2zM0 6h16v2h-2v4q0 3-3 3H5q-3 0-3-3V8H0z'/></svg>`,
)}`;

export interface Page {
  title: string;
  /** The children of `<body>`, including its `<main>`. */
  body: ComponentChildren;
  head?: ComponentChildren;
  /** Replaces the default, which is `BASE_CSS`. */
  styleSheet?: InlineSource;
  /** An enhancement only: every page works without JavaScript. */
  script?: InlineSource;
}

/** Sends a self-contained HTML document that is neither cached nor indexed. */
export function sendPage(
  reply: FastifyReply,
  { title, body, head, styleSheet = BASE_STYLE_SHEET, script }: Page,
): FastifyReply {
  const html = renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{title}</title>
        <link rel="icon" href={ICON_URL} />
        {head}
        <style dangerouslySetInnerHTML={{ __html: styleSheet.text }} />
      </head>
      <body>
        {body}
        {script && <script dangerouslySetInnerHTML={{ __html: script.text }} />}
      </body>
    </html>,
  );
  const contentSecurityPolicy = [
    "default-src 'none'",
    `style-src ${styleSheet.hashSource}`,
    `script-src ${script?.hashSource ?? "'none'"}`,
    'img-src data:',
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', contentSecurityPolicy)
    .header('cache-control', 'no-store')
    .header('x-robots-tag', 'noindex')
    .send(Buffer.from(`<!doctype html>${html}`));
}
