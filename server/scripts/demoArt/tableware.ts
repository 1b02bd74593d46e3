import {
  across,
  at,
  box,
  downward,
  inside,
  line,
  outward,
  oval,
  ring,
  shape,
  sphere,
  times,
  type Art,
  type Oval,
} from './svg';

export interface Glaze {
  light: string;
  dark: string;
  trim: string;
  /** The inside of a bowl. */
  lining: string;
}

export const PORCELAIN: Glaze = { light: '#ffffff', dark: '#ddd5c6', trim: '#35608f', lining: '#fbf7ee' };
export const CREAMWARE: Glaze = { light: '#fffdf7', dark: '#e6d8c0', trim: '#d7ac55', lining: '#fffaf0' };
export const INDIGO: Glaze = { light: '#44709f', dark: '#172f52', trim: '#d6e4f0', lining: '#f4efe2' };
export const CELADON: Glaze = { light: '#cbe3d0', dark: '#7fab94', trim: '#5b8a73', lining: '#e6f1e4' };
export const CHARCOAL: Glaze = { light: '#57504c', dark: '#1e1a19', trim: '#8b7c6e', lining: '#3b3532' };
export const LACQUER: Glaze = { light: '#54302a', dark: '#190b0a', trim: '#dcae52', lining: '#c2301f' };
export const VERMILION: Glaze = { light: '#e5492f', dark: '#861810', trim: '#ffe3b0', lining: '#fbf3e2' };

/** How flat a circle on the table looks from the diner's seat. */
const TILT = 0.6;

export function shadow([x, y, rx, ry]: Oval): string {
  return oval([x, y, rx * 1.14, ry * 1.2], outward(['#2c120566', 0.66], ['#2c120520', 0.86], '#2c120500'));
}

export function plate(radius: number, glaze: Glaze, tilt = TILT): Art {
  const face = (size: number, drop = 0): Oval => [0, drop, radius * size, radius * tilt * size];
  return [
    shadow([radius * 0.03, radius * 0.1, radius * 0.98, radius * tilt * 0.98]),
    oval(face(0.995, radius * 0.035), glaze.dark),
    oval(face(1), sphere([glaze.light, 0.45], [glaze.dark, 1.25])),
    ring(face(0.95), glaze.trim, radius / 90),
    ring(face(0.995), '#ffffff55', 2),
    oval(face(0.78, 4), downward('#2c12051f', ['#2c120500', 0.35], '#ffffff22')),
  ];
}

/** A bowl whose mouth is centred on the origin. Its contents may heap above the far rim. */
export function bowl(radius: number, glaze: Glaze, contents: Art, depth = 0.98): Art {
  const mouth: Oval = [0, 0, radius, radius * TILT];
  const inner: Oval = [0, 0, radius * 0.95, radius * TILT * 0.93];
  const foot = radius * depth;
  const body = `M${-radius} 0C${-radius} ${foot * 0.6} ${-radius * 0.55} ${foot} 0 ${foot}S${radius} ${foot * 0.6} ${radius} 0Z`;
  return [
    shadow([radius * 0.1, foot * 0.72, radius * 0.85, radius * 0.38]),
    oval([0, foot * 0.87, radius * 0.45, radius * 0.19], glaze.dark),
    shape(body, across(glaze.dark, [glaze.light, 0.25], [glaze.light, 0.42], glaze.dark)),
    inside(shape(body, '#000'), [
      ring([0, radius * 0.1, radius * 1.01, radius * TILT], glaze.trim, radius / 70),
      ring(
        [0, radius * 0.19, radius, radius * TILT],
        glaze.trim,
        radius / 18,
        `${radius / 50} ${radius / 16}`,
      ),
      shape(body, downward(['#2c120500', 0.6], '#2c120540')),
    ]),
    oval(mouth, glaze.lining),
    ring(mouth, '#ffffff50', 1.5),
    oval(inner, across('#3c1c0555', '#3c1c0522', '#3c1c050c')),
    inside([oval(inner, '#000'), box([-inner[2], -radius * 2, inner[2] * 2, radius * 2], '#000')], contents),
  ];
}

/** The surface of what is poured into a bowl of this radius. */
export function broth(radius: number, light: string, dark: string): string {
  return oval([0, radius * 0.07, radius * 0.9, radius * 0.51], outward([light, 0.55], dark));
}

/** Clear glass of the given outline, over what it holds. */
export function glass(outline: string, contents: Art): Art {
  return [
    shape(outline, '#ffffff45'),
    inside(shape(outline, '#000'), contents),
    shape(
      outline,
      across(
        '#ffffff70',
        ['#ffffff00', 0.1],
        ['#ffffff66', 0.2],
        ['#ffffff00', 0.32],
        ['#3c1c0500', 0.7],
        ['#3c1c0522', 0.92],
        '#ffffff66',
      ),
    ),
    line(outline, '#ffffffb8', 4),
  ];
}

/** The stem and foot of a glass, standing on the origin. */
export function stem(height: number): Art {
  return [
    shadow([14, 10, 100, 26]),
    oval([0, 0, 92, 25], across('#ffffffe0', '#ffffff80', '#ffffffc8')),
    ring([0, 0, 92, 25], '#ffffff', 3),
    shape(
      `M-30 2Q-6 ${-height / 3}-20 ${-height}h40Q6 ${-height / 3} 30 2q-30 10-60 0Z`,
      across('#ffffff', '#d9dfdfcc', '#ffffffe0'),
    ),
  ];
}

export function chopsticks(x: number, y: number): Art {
  const stick = 'M-230-2.5 230-7q7 7 0 14L-230 2.5Z';
  return at(x, y, [
    shadow([-160, 14, 22, 26]),
    box([-180, -22, 34, 56], sphere('#8fc9a0', '#2e7d32'), 15),
    times(2, (index) =>
      at(0, index * 15, [at(3, 8, shape(stick, '#2c120533')), shape(stick, downward('#b8452f', '#5e1a10'))], {
        turn: index * 0.8,
      }),
    ),
  ]);
}

export function spoon(x: number, y: number, turn: number): Art {
  const outline = 'M-130 0c0-36 70-40 92-7L150-11q16 11 0 22L-38 7c-22 33-92 29-92-7Z';
  return at(
    x,
    y,
    [
      at(3, 7, shape(outline, '#2c120538')),
      shape(outline, downward('#eec48a', '#bb8040')),
      oval([-88, 0, 34, 20], downward('#b57a3c', '#f0cb96')),
    ],
    { turn },
  );
}
