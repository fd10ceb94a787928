const IMAGE_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** An image is one DOM node, and its ids cannot collide with those of another SVG on the page. */
export function SvgBackground({ svg }: { svg: string }) {
  return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} style={IMAGE_STYLE} />;
}
