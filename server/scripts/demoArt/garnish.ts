import { glazed, tender } from './materials';
import { blob, scatter, specks } from './scatter';
import {
  around,
  at,
  dot,
  downward,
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
import { bowl, broth, LACQUER, PORCELAIN } from './tableware';

export function rice(area: Oval): Art {
  const [x, y, rx, ry] = area;
  const grain = [
    oval([0.8, 1.6, 10, 5.4], '#b79f7655'),
    oval([0, 0, 9.5, 4.8], sphere(['#ffffff', 0.5], '#f1e9d8')),
  ];
  return [
    oval([x + 3, y + 9, rx + 6, ry + 4], outward(['#4a1f0550', 0.85], '#4a1f0500')),
    oval(area, '#efe6d2'),
    scatter(area, Math.round((rx * ry) / 30), () => grain),
    oval([x, y, rx + 6, ry + 5], sphere('#ffffff70', ['#ffffff00', 0.6], '#a8834530')),
  ];
}

export function scallions(area: Oval, count: number): Art {
  return scatter(area, count, (random) => [
    ring([1, 2, 8, 5.5], '#25400f55', 4),
    oval([0, 0, 8, 5.5], '#eef7cfaa'),
    ring([0, 0, 8, 5.5], random.pick(['#4c9e2f', '#7cc243', '#b5dc73']), 3.6),
  ]);
}

export function sesame(area: Oval, count: number): Art {
  return scatter(area, count, () => [oval([0.5, 1, 4, 2.2], '#4a1f0555'), oval([0, 0, 4, 2.1], '#fff0cc')]);
}

export function cabbage(area: Oval): Art {
  return [
    tender(shape(blob(area), '#b9d67c')),
    scatter(
      area,
      300,
      (random) => {
        const shred = `M-26 0q26 ${random.between(-24, 8)} 52 0`;
        return [
          line(shred, '#6f9c3a55', 5.5),
          line(shred, random.pick(['#f3f9d9', '#e2f1b4', '#cbe690', '#a9d566']), 3.4),
        ];
      },
      60,
    ),
  ];
}

export function lettuce(area: Oval): Art {
  const [x, y, rx, ry] = area;
  return tender(
    shape(blob(area, 0.08, 84), outward(['#e6f5ae', 0.35], ['#a3d855', 0.8], '#6ab838')),
    at(x, y, around(13, line(`M0 0q${rx * 0.4} -14 ${rx * 0.82} 0`, '#f0f9c888', 3)), { flatten: ry / rx }),
  );
}

export function parsley(x: number, y: number): Art {
  return [
    specks([x + 2, y + 5, 26, 18], 30, 9, '#1f5a1d'),
    specks([x, y, 27, 20], 110, 4.5, '#2f8127', '#4ba336', '#74bf4a'),
  ];
}

export function leaf(length: number, light = '#7ccb52', dark = '#2b7f2e'): Art {
  const blade = [
    shape('M0 0C14-36 66-34 100 0 66 34 14 36 0 0Z', downward(light, dark)),
    line('M2 0h88', '#e6f7c499', 2),
    times(4, (vein) =>
      line(
        `M${30 + vein * 16} ${-19 + vein * 3}L${14 + vein * 17} 0L${30 + vein * 16} ${19 - vein * 3}`,
        '#e6f7c455',
        1.5,
      ),
    ),
  ];
  return at(0, 0, blade, { scale: length / 100 });
}

export function mint(x: number, y: number): Art {
  return tender(at(x, y, leaf(56), { turn: -35 }), at(x, y, leaf(46), { turn: -135 }));
}

export function lemonWedge(x: number, y: number, turn: number): Art {
  return tender(
    at(
      x,
      y,
      [
        shape('M-66-8a66 58 0 0 0 132 0Q0-22-66-8Z', '#f8cd12'),
        shape('M-59-9a59 49 0 0 0 118 0Q0-22-59-9Z', '#fffbe0'),
        shape('M-53-9a53 43 0 0 0 106 0Q0-20-53-9Z', downward('#fff3a0', '#fbdc3c')),
        line('M-42 14 0-13 42 14M-17 31 0-13 17 31', '#fffbe0', 2.5),
      ],
      { turn },
    ),
  );
}

export function tomato(x: number, y: number): Art {
  return [
    glazed(dot(x, y, 29, sphere('#ff7a50', '#e62e1b', '#b5160f'))),
    oval([x - 11, y - 10, 6, 4], '#ffffffb0'),
    at(x + 4, y - 19, around(5, shape('M0-3Q10-6 19 0 10 5 0 3Z', '#3f8f2b')), { flatten: 0.65, turn: 15 }),
  ];
}

export function broccoli(x: number, y: number): Art {
  return [
    tender(line(`M${x} ${y}l12 38`, '#a9d26e', 20), shape(blob([x, y, 40, 31], 0.16, 14), '#2c7526')),
    specks([x - 2, y - 3, 35, 26], 150, 3.6, '#3f9430', '#5cb040', '#7cc453', '#276b22'),
  ];
}

export function riceBowl(x: number, y: number): Art {
  return at(
    x,
    y,
    bowl(145, PORCELAIN, [rice([0, -8, 124, 92]), specks([0, -40, 26, 14], 14, 2.6, '#2a211c')]),
    { scale: 0.72 },
  );
}

export function misoSoup(x: number, y: number): Art {
  const soup = [
    broth(100, '#dfa957', '#b67a30'),
    scatter([0, 8, 62, 30], 6, (random) => shape(blob([0, 0, random.whole(13, 18), 8], 0.35), '#35521fd0')),
    scatter(
      [0, 8, 56, 26],
      5,
      () => [shape('M-13 0 0 8 13 0v6L0 14-13 6Z', '#ecd5a2'), shape('M-13 0 0-8 13 0 0 8Z', '#fffaea')],
      14,
    ),
    at(0, 6, scallions([0, 0, 55, 26], 8), { scale: 0.75 }),
  ];
  return at(x, y, bowl(100, LACQUER, soup));
}
