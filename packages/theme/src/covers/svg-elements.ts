// Only attributes, no CSS: the markup must render alike in browsers under a strict content
// security policy, in react-native-svg and in librsvg.

export const COVER_WIDTH = 800;
export const COVER_HEIGHT = 400;

type Attributes = Record<string, string | number | undefined>;
type Markup = string | string[];

/** The rotation is in degrees. */
export type Transform = readonly [x: number, y: number, rotation?: number, scale?: number];

export function renderElement(name: string, attributes: Attributes, ...children: Markup[]): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => (value === undefined ? '' : ` ${key}="${value}"`))
    .join('');
  return children.length === 0
    ? `<${name}${attributeText}/>`
    : `<${name}${attributeText}>${children.flat().join('')}</${name}>`;
}

function formatTransform([offsetX, offsetY, rotation = 0, scale = 1]: Transform): string {
  const rotationText = rotation === 0 ? '' : ` rotate(${rotation})`;
  const scaleText = scale === 1 ? '' : ` scale(${scale})`;
  return `translate(${offsetX} ${offsetY})${rotationText}${scaleText}`;
}

export function drawPath(pathData: string, fill?: string, opacity?: number): string {
  return renderElement('path', { d: pathData, fill, opacity });
}

export function drawBackground(fill: string): string {
  return drawPath(`M0 0H${COVER_WIDTH}V${COVER_HEIGHT}H0z`, fill);
}

export function drawGradientBackground(id: string, topColor: string, bottomColor: string): string {
  const gradient = renderElement(
    'linearGradient',
    { id, x2: 0, y2: 1 },
    [topColor, bottomColor].map((color, offset) =>
      renderElement('stop', { offset, 'stop-color': color }),
    ),
  );
  return renderElement('defs', {}, gradient) + drawBackground(`url(#${id})`);
}

export function drawStroke(
  pathData: string,
  stroke: string,
  width: number,
  attributes: Attributes = {},
): string {
  return renderElement('path', {
    d: pathData,
    fill: 'none',
    stroke,
    'stroke-width': width,
    ...attributes,
  });
}

/** Draws bars of `length` across a line: stripes, grates and rows of windows. */
export function drawStripes(
  pathData: string,
  color: string,
  length: number,
  dashPattern: string,
  opacity?: number,
): string {
  return drawStroke(pathData, color, length, {
    'stroke-dasharray': dashPattern,
    'stroke-linecap': 'butt',
    opacity,
  });
}

/** `points` is a list such as `10,20 30,40`. */
export function drawDots(points: string, color: string, diameter: number): string {
  return drawStroke(points.replace(/\s*(\S+)/g, 'M$1h.1'), color, diameter);
}

export function drawCircle(radius: number, fill?: string, attributes: Attributes = {}): string {
  return renderElement('circle', { r: radius, fill, ...attributes });
}

export function drawRing(
  radius: number,
  stroke: string,
  width: number,
  attributes: Attributes = {},
): string {
  return drawCircle(radius, 'none', { stroke, 'stroke-width': width, ...attributes });
}

export function drawDottedRing(
  radius: number,
  color: string,
  dotDiameter: number,
  dotCount: number,
): string {
  const gapLength = (2 * Math.PI * radius) / dotCount - 0.1;
  return drawRing(radius, color, dotDiameter, {
    'stroke-dasharray': `0.1 ${gapLength.toFixed(2)}`,
  });
}

export function drawGroup(transform: Transform, ...children: Markup[]): string {
  return renderElement('g', { transform: formatTransform(transform) }, ...children);
}

/** Parts without a fill take the one given to `drawShapes`. */
export function defineShape(id: string, ...children: Markup[]): string {
  return renderElement('defs', {}, renderElement('g', { id }, ...children));
}

export function drawShapes(id: string, transforms: Transform[], fill?: string): string {
  const instances = transforms.map((transform) =>
    renderElement('use', { href: `#${id}`, transform: formatTransform(transform) }),
  );
  return fill ? renderElement('g', { fill }, instances) : instances.join('');
}

export function drawRadialShapes(id: string, count: number): string {
  return Array.from({ length: count }, (_value, index) =>
    renderElement('use', { href: `#${id}`, transform: `rotate(${(360 / count) * index})` }),
  ).join('');
}
