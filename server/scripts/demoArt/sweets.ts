import { fluffy, glazed, tender } from './materials';
import { blob, grid } from './scatter';
import { around, at, dot, line, oval, shape, sphere, type Art } from './svg';

export function strawberry(x: number, y: number, turn = 0, scale = 1): Art {
  const seeds = grid(5, 5, (column, row) => {
    const across = (column - 2.25 + (row % 2) / 2) * (5 + row * 2.2);
    return [
      oval([across, row * 12 - 27, 2.2, 3.2], '#a50f1888'),
      oval([across, row * 12 - 27, 1, 1.9], '#ffe49a'),
    ];
  });
  const berry = shape(
    'M0-44C20-44 39-6 37 14 35 40-35 40-37 14-39-6-20-44 0-44Z',
    sphere('#ff6455', '#ea2230', '#c01224'),
  );
  return glazed(at(x, y, [berry, seeds], { turn, scale }));
}

/** A cut face, tip upwards. */
export function strawberryHalf(x: number, y: number, turn = 0, scale = 1): Art {
  const face = 'M0-34C16-34 30-4 28 12 26 32-26 32-28 12-30-4-16-34 0-34Z';
  return at(
    x,
    y,
    [
      shape(face, '#e5202f'),
      at(0, 1, shape(face, '#ff7d78'), { scale: 0.8 }),
      at(0, 3, around(12, line('M0 0h19', '#ffd9d0aa', 1.5))),
      oval([0, 3, 8, 19], '#fff0e8'),
    ],
    { turn, scale },
  );
}

export function cherry(x: number, y: number): Art {
  return [
    glazed(dot(x, y, 25, sphere('#ff5a5a', '#e0142c', '#a60a20'))),
    oval([x - 9, y - 9, 6, 4], '#ffffffc0'),
    line(`M${x + 2} ${y - 19}q4-36 30-52`, '#8c4a22', 4),
  ];
}

export function blueberry(x: number, y: number): Art {
  return [
    dot(x + 2, y + 4, 15, '#4a1f0540'),
    dot(x, y, 15, sphere('#8a94d6', '#3b3f8c', '#22204f')),
    oval([x + 1, y - 6, 4.5, 3], '#1c1a40'),
  ];
}

/** A piped swirl, standing on (x, y). */
export function whippedCream(x: number, y: number, scale = 1): Art {
  const tiers = [
    'M-58-8C-66-44 50-58 59-14 62 16-52 22-58-8Z',
    'M-45-36C-48-64 36-76 45-46 44-22-40-10-45-36Z',
    'M-28-62C-28-82 2-80 4-106 22-96 34-78 28-66 18-50-24-44-28-62Z',
  ];
  return at(
    x,
    y,
    [
      tender(shape(tiers.join(''), '#fffaf0')),
      tiers.map((tier) => shape(tier, sphere(['#ffffff', 0.45], ['#fdf3df', 0.8], '#ecd6b2'))),
      line('M-40 2Q10 6 48-24M-30-26Q10-26 36-52M-14-56Q14-64 12-90', '#e9d4b080', 2.5),
    ],
    { scale },
  );
}

export function iceCream(x: number, y: number, radius: number, light: string, dark: string): Art {
  return fluffy(
    shape(blob([x, y + radius * 0.55, radius * 1.1, radius * 0.42], 0.12, 24), dark),
    oval([x, y, radius, radius * 0.9], sphere([light, 0.4], dark)),
  );
}
