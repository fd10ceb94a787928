import type { CoverTheme } from '@potluck/domain/cover-theme';
import { renderCoverSvg } from '@potluck/theme/covers/render-cover-svg';

export function Cover({ theme }: { theme: CoverTheme }) {
  return (
    <div
      class="cover"
      aria-hidden="true"
      dangerouslySetInnerHTML={{ __html: renderCoverSvg(theme) }}
    />
  );
}
