import { COVER_THEMES, type CoverTheme } from '@potluck/domain/cover-theme';
import { renderCoverSvg } from '@potluck/theme/covers/render-cover-svg';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';

export const PREVIEW_IMAGE_SIZE = { width: 1200, height: 630 };

export function getPreviewImagePath(theme: CoverTheme): string {
  return `/covers/${theme}.jpg`;
}

function renderPreviewImage(theme: CoverTheme): Promise<Buffer> {
  return sharp(Buffer.from(renderCoverSvg(theme)))
    .resize(PREVIEW_IMAGE_SIZE)
    .jpeg({ quality: 85, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Link previews need a raster image. It depends on the theme alone, so it reveals no event. */
export function registerPreviewImageRoutes(app: FastifyInstance): void {
  for (const theme of COVER_THEMES) {
    let imagePromise: Promise<Buffer> | undefined;
    app.get(getPreviewImagePath(theme), (_request, reply) => {
      reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=86400')
        .header('cross-origin-resource-policy', 'cross-origin');
      return (imagePromise ??= renderPreviewImage(theme));
    });
  }
}
