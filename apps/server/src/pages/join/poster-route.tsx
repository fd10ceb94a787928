import { buildGroupLinkUrl } from '@potluck/contract/links';
import { formatEventTimeRange } from '@potluck/domain/event-time-format';
import { renderQrCodeSvg } from '@potluck/theme/qr-code';
import { RADII } from '@potluck/theme/tokens';
import type { FastifyInstance } from 'fastify';
import { requireEventPreview } from '../../features/links/group-link';
import type { ServerContext } from '../../infrastructure/server-context';
import { sendPage } from '../document/send-page';
import { Cover } from '../link-page/cover';
import { getTimeFormatOptions } from '../link-page/time-format';
import { createPrintStyleSheet, PRINT_SCRIPT, PrintButton } from '../print/print-layout';

const POSTER_STYLE_SHEET = createPrintStyleSheet(
  `
  main { text-align: center; text-wrap: balance }
  h1 { font-size: 2.5rem }
  p { font-size: 1.25rem }
  svg { display: block; margin: auto; border-radius: ${RADII.card}px }
  .cover svg { width: 100%; aspect-ratio: 3 }
  [role=img] svg { width: 300px; max-width: 100% }
  `,
);

export function registerPosterRoute(app: FastifyInstance, context: ServerContext): void {
  app.get<{ Params: { token: string } }>('/posters/:token', async (request, reply) => {
    const event = await requireEventPreview(context, request.params.token);
    const url = buildGroupLinkUrl(context.config.publicUrl, request.params.token);
    return sendPage(reply, {
      title: event.name,
      styleSheet: POSTER_STYLE_SHEET,
      script: PRINT_SCRIPT,
      body: (
        <main class="content">
          <Cover theme={event.coverTheme} />
          <p>
            <bdi>{event.hostName}</bdi> invites you to
          </p>
          <h1 dir="auto">{event.name}</h1>
          <p>
            {formatEventTimeRange(event, getTimeFormatOptions(request, context.clock.getNow()))}
          </p>
          <div
            role="img"
            aria-label="QR code of the group link"
            dangerouslySetInnerHTML={{ __html: renderQrCodeSvg(url) }}
          />
          <h2>Scan to answer. No app needed.</h2>
          <p class="muted">{url}</p>
          <PrintButton />
        </main>
      ),
    });
  });
}
