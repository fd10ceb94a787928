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

export function Scene({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>) {
  return (
    <div aria-hidden={isHidden} style={isHidden ? HIDDEN_STYLE : VISIBLE_STYLE}>
      {children}
    </div>
  );
}
