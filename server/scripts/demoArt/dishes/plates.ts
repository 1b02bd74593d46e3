import { broccoli, lettuce, parsley, rice, tomato } from '../garnish';
import { battered, fluffy, glazed, grilled, shine, tender } from '../materials';
import { blob, scatter, specks } from '../scatter';
import { at, box, dot, downward, line, oval, shape, sphere, times, type Art, type Oval } from '../svg';
import { steam } from '../table';
import { bowl, CREAMWARE, plate, PORCELAIN, spoon, VERMILION, type Glaze } from '../tableware';
import { friedPrawn } from './setMeals';

const KETCHUP = sphere('#ee3d1e', '#c41c10');
const SKY_BLUE: Glaze = { light: '#a9def5', dark: '#4fa5d3', trim: '#ffffff', lining: '#ffffff' };

function chips(area: Oval, count: number, spin: number): Art {
  return scatter(
    area,
    count,
    (random) => {
      const half = random.between(62, 92);
      return [
        box([-half + 2, -6, half * 2, 27], '#6b330a40', 8),
        box([-half, -11, half * 2, 25], downward('#f0b43c', '#d98c22'), 5),
        box([-half, -12, half * 2, 16], sphere('#ffeb9e', '#fdd460', '#eaa734'), 5),
        specks([0, -3, half - 8, 5], 7, 1.5, '#ffffffd0', '#b9701f80'),
      ];
    },
    spin,
  );
}

export function omeletteRice(): Art {
  return [
    plate(350, PORCELAIN),
    lettuce([140, -90, 110, 62]),
    broccoli(110, -122),
    tomato(188, -92),
    tomato(232, -52),
    fluffy(
      shape(
        'M-265 62C-240-60-120-128 0-110S200-30 232 40C170 120 40 146-60 140S-230 110-265 62Z',
        sphere('#fff08c', '#ffd63c', '#f5b01e'),
      ),
    ),
    glazed(
      shape(
        'M-105-62C-70-104 30-98 62-56S66 20 84 70C92 100 140 112 128 146S20 184-40 170-86 136-52 112-44 50-70 14-126-30-105-62Z',
        KETCHUP,
      ),
    ),
    shine('M-90-54q14-24 56-28M-40 30q12 30 6 58M-44 138q14 18 50 20'),
    specks([-18, -44, 52, 28], 34, 3, '#2f8127', '#58ad3a'),
    steam(-90, -120),
    spoon(215, 195, -24),
  ];
}

export function curryRice(): Art {
  const chunk = (x: number, y: number, light: string, dark: string): Art =>
    grilled(shape(blob([x, y, 38, 29], 0.2, 6), sphere(light, dark)));
  return [
    plate(350, CREAMWARE),
    rice([-105, -28, 168, 118]),
    grilled(
      shape(
        'M30-135C130-160 280-90 284 0S150 162 10 160-190 130-170 92-70 78-40 30-30-110 30-135Z',
        sphere('#c47a22', '#a35815', '#84400e'),
      ),
    ),
    specks([110, 20, 140, 100], 70, 2.5, '#5c280866', '#efb04c66'),
    chunk(75, -75, '#ffdf8a', '#dea23c'),
    chunk(170, -52, '#8f4a22', '#5f2a10'),
    chunk(120, 0, '#ff9334', '#e2600f'),
    chunk(215, 25, '#ffdf8a', '#dea23c'),
    chunk(35, 25, '#8f4a22', '#5f2a10'),
    chunk(135, 85, '#8f4a22', '#5f2a10'),
    chunk(45, 105, '#ffdf8a', '#dea23c'),
    chunk(-52, 112, '#ff9334', '#e2600f'),
    scatter([115, 20, 120, 90], 9, () => dot(0, 0, 9, sphere('#b4e064', '#4e9a2a')), 0),
    glazed(
      scatter([-225, 55, 30, 20], 16, (random) =>
        box([-14, -6, 28, 12], random.pick(['#d8262c', '#b3161f', '#ef4a3c']), 4),
      ),
    ),
    specks([-115, -65, 44, 24], 30, 2.6, '#2f8127', '#58ad3a'),
    steam(40, -130),
    spoon(-215, 200, 200),
  ];
}

export function friedPotatoes(): Art {
  const dip = (colour: string): Art => bowl(78, PORCELAIN, glazed(oval([0, 4, 66, 38], colour)), 0.9);
  return [
    at(
      -35,
      -25,
      bowl(
        280,
        VERMILION,
        [
          shape('M-262 0-215-165-90-140 10-205 110-145 225-160 262 0 0 170Z', downward('#fffaf0', '#e4cfa4')),
          chips([0, 20, 190, 115], 46, 80),
          chips([0, -25, 125, 75], 20, 60),
          specks([0, -10, 180, 100], 50, 2.4, '#3f8f2b', '#ffffff'),
        ],
        0.85,
      ),
    ),
    at(275, 85, dip('#fff2c4')),
    at(190, 160, dip(KETCHUP)),
  ];
}

export function kidsPlate(): Art {
  return [
    plate(355, SKY_BLUE),
    lettuce([120, -50, 150, 85]),
    at(5, -105, chips([0, 0, 60, 34], 9, 50), { scale: 0.75 }),
    battered(
      shape('M-250 20C-240-130-60-130-48 20-70 84-228 84-250 20Z', sphere('#ffab5c', '#ee722c')),
      specks([-150, -5, 80, 58], 90, 5, '#ffd09a', '#f98a40'),
    ),
    specks([-150, -5, 72, 52], 14, 8, '#6db53a', '#ffd83c'),
    line('M-150-70v-150', '#d9b078', 6),
    tender(
      shape('M-147-222q30-12 56 0t54 0v68q-28 12-54 0t-56 0Z', '#ffffff'),
      dot(-92, -188, 20, '#53b175'),
    ),
    at(150, -50, friedPrawn(0, 0, -28), { scale: 0.8 }),
    grilled(shape(blob([45, 72, 102, 68], 0.04), sphere('#b8672e', '#6d3012'))),
    glazed(line('M-15 62l26-30 8 56 30-60 10 58 28-42', '#dd2c16', 13)),
    broccoli(205, 45),
    tomato(178, 112),
    times(2, (link) =>
      glazed(
        at(link * 24 - 150, link * 34 + 102, box([-56, -17, 112, 34], downward('#f08a4c', '#cf5426'), 17), {
          turn: 14,
        }),
      ),
    ),
    parsley(-245, 75),
  ];
}
