import type { EventPreview } from '@potluck/contract/links';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { setErrorStatus } from '../../infrastructure/http/error-handler';
import { sendPage } from '../document/send-page';
import { Cover } from './cover';
import type { FormFailure } from './form-submission';
import { LINK_PAGE_STYLE_SHEET } from './link-page-styles';
import { getPreviewImagePath, PREVIEW_IMAGE_SIZE } from './preview-images';
import { VIEWER_TIME_SCRIPT, type TimeView } from './time-format';

export interface LinkPageView extends TimeView {
  event: EventPreview;
  pageUrl: string;
  failure?: FormFailure;
}

/** A preview reaches everyone who sees the link, so it has the name, date and cover only. */
function LinkPreviewTags({ event, pageUrl, timeText }: LinkPageView) {
  const properties = {
    site_name: 'Potluck',
    type: 'website',
    title: event.name,
    description: event.status === 'cancelled' ? `Cancelled: ${timeText}` : timeText,
    url: pageUrl,
    image: new URL(getPreviewImagePath(event.coverTheme), pageUrl).href,
    'image:width': PREVIEW_IMAGE_SIZE.width,
    'image:height': PREVIEW_IMAGE_SIZE.height,
  };
  return (
    <>
      {Object.entries(properties).map(([name, content]) => (
        <meta property={`og:${name}`} content={String(content)} />
      ))}
    </>
  );
}

export function sendLinkPage(
  reply: FastifyReply,
  view: LinkPageView,
  content: ComponentChildren,
): FastifyReply {
  if (view.failure) setErrorStatus(reply, view.failure.error);
  return sendPage(reply, {
    title: view.event.name,
    head: <LinkPreviewTags {...view} />,
    styleSheet: LINK_PAGE_STYLE_SHEET,
    script: VIEWER_TIME_SCRIPT,
    body: (
      <main>
        <Cover theme={view.event.coverTheme} />
        <div class="content">{content}</div>
      </main>
    ),
  });
}
