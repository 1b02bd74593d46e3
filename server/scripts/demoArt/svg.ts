/** SVG markup. A list is painted in order, back to front. */
export type Art = string | readonly Art[];
/** Centre and radii. */
export type Oval = readonly [x: number, y: number, rx: number, ry: number];
export type Box = readonly [x: number, y: number, width: number, height: number];
/** A colour, or a colour and its offset from 0 to 1. Stops without an offset are evenly spaced. */
type Stop = string | readonly [colour: string, offset: number];

const definitions = new Map<string, string>();

function markup(art: Art): string {
  return typeof art === 'string' ? art : art.map(markup).join('');
}

/** A reference to a gradient, filter or clip. `svgDocument` writes out those that a picture uses. */
export function define(tag: string, attributes: string, content: Art): string {
  const rest = `${attributes}>${markup(content)}</${tag}>`;
  const id = definitions.get(`${tag} ${rest}`) ?? `${tag}${definitions.size}`;
  definitions.set(`${tag} ${rest}`, id);
  return `url(#${id})`;
}

export function svgDocument(width: number, height: number, scale: number, art: Art): string {
  const body = markup(art);
  const used = [...definitions]
    .filter(([, id]) => body.includes(`url(#${id})`))
    .map(([definition, id]) => `<${definition.replace(' ', ` id="${id}" `)}`);
  const size = `width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} color-interpolation-filters="sRGB"><defs>${used.join('')}</defs>${body}</svg>`;
}

function stops(list: Stop[]): string[] {
  return list.map((stop, index) => {
    const [colour, offset] = typeof stop === 'string' ? [stop, index / (list.length - 1)] : stop;
    return `<stop offset="${offset}" stop-color="${colour}"/>`;
  });
}

export function downward(...colours: Stop[]): string {
  return define('linearGradient', 'x2="0" y2="1"', stops(colours));
}

export function across(...colours: Stop[]): string {
  return define('linearGradient', '', stops(colours));
}

export function outward(...colours: Stop[]): string {
  return define('radialGradient', '', stops(colours));
}

/** A round thing lit from the upper left, as everything in these pictures is. */
export function sphere(...colours: Stop[]): string {
  return define('radialGradient', 'cx="0.38" cy="0.3" r="0.75"', stops(colours));
}

export function oval([x, y, rx, ry]: Oval, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function dot(x: number, y: number, radius: number, fill: string): string {
  return oval([x, y, radius, radius], fill);
}

export function ring([x, y, rx, ry]: Oval, colour: string, width: number, dashes = 'none'): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
}

export function box([x, y, width, height]: Box, fill: string, cornerRadius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function group(attributes: string, art: Art): string {
  return `<g ${attributes}>${markup(art)}</g>`;
}

/** Places art drawn about the origin. `flatten` lays it down on the table, after the turn. */
export function at(x: number, y: number, art: Art, { scale = 1, turn = 0, flatten = 1 } = {}): string {
  return group(`transform="translate(${x} ${y}) scale(${scale} ${scale * flatten}) rotate(${turn})"`, art);
}

export function inside(outline: Art, art: Art): string {
  return group(`clip-path="${define('clipPath', '', outline)}"`, art);
}

export function blurred(radius: number, art: Art): string {
  const region = 'x="-40%" y="-40%" width="180%" height="180%"';
  return group(`filter="${define('filter', region, `<feGaussianBlur stdDeviation="${radius}"/>`)}"`, art);
}

export function times(count: number, draw: (index: number) => Art): Art {
  return Array.from({ length: count }, (_, index) => draw(index));
}

/** Copies of art turned evenly about the origin. */
export function around(count: number, art: Art): Art {
  return times(count, (index) => at(0, 0, art, { turn: (index * 360) / count }));
}
