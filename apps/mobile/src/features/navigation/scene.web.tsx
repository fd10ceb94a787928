import type { CSSProperties, PropsWithChildren } from 'react';

const VISIBLE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 1,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};

// `visibility` is inherited, so a change would restyle every element of both scenes.
const HIDDEN_STYLE: CSSProperties = {
  ...VISIBLE_STYLE,
  zIndex: 0,
  opacity: 0,
  contentVisibility: 'hidden',
};

/** A browser lays out hidden content only on demand, which would be in the tap that first shows it. */
function forceLayout(scene: HTMLElement | null): void {
  if (scene?.ariaHidden === 'true') scene.firstElementChild?.getBoundingClientRect();
}

export function Scene({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>) {
  return (
    <div ref={forceLayout} aria-hidden={isHidden} style={isHidden ? HIDDEN_STYLE : VISIBLE_STYLE}>
      {children}
    </div>
  );
}
