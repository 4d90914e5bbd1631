import type { VisionColor } from '@domain/records/constants';

import {
  createFade,
  createFadeOut,
  createGlow,
  traceDots,
  traceEllipse,
  traceStar,
  type Point,
  type Shape,
} from './shapes';

/** Vignettes are square, and are clipped to their inscribed circle. */
export const VIGNETTE_SIZE = 100;

type Vignette = { color: VisionColor; shapes: Shape[] };

const STAR_FIELD = traceDots([
  [14, 38],
  [22, 22],
  [31, 31],
  [37, 11],
  [58, 8],
  [68, 17],
  [80, 25],
  [88, 44],
  [76, 47],
  [9, 53],
]);
const FAR_RIDGE = 'M0 64l9-6 7 4 10-8 12 10 12-3 12 4 13-10 9 7 6-3 10 7V100H0Z';
const GROUND = 'M0 82Q22 73 50 75T100 80V100H0Z';

function createVignette(color: VisionColor, glowCenter: Point, subject: Shape[]): Vignette {
  return {
    color,
    shapes: [
      { path: 'M0 0H100V100H0Z', fill: createFade(0, 72, 'sky', 'haze') },
      createGlow(glowCenter, 44),
      { path: STAR_FIELD, stroke: 'light', strokeWidth: 1.1, opacity: 0.7 },
      { path: FAR_RIDGE, fill: createFade(52, 86, 'middle', 'far') },
      { path: GROUND, fill: createFade(74, 100, 'near', 'shadow') },
      ...subject,
    ],
  };
}

function createSilhouette(path: string): Shape {
  return { path, fill: 'near', stroke: 'tint', strokeWidth: 1.4 };
}

function createHighlight(path: string): Shape {
  return { path, stroke: 'light', strokeWidth: 1.6 };
}

function createStar(center: Point, radius: number): Shape {
  return { path: traceStar(center, radius), fill: 'light' };
}

const TELESCOPE = createVignette(
  'violet',
  [72, 27],
  [
    { path: 'M43 58L33 84M43 58L53 84M43 58V80', stroke: 'tint', strokeWidth: 1.6 },
    createSilhouette('M22 63l7-4.5 2.4 3.8-7 4.5Z'),
    createSilhouette('M28 57l21-14.5 5.5 8.7L32.4 64Z'),
    createSilhouette('M48 41l7-4.5 7.4 11.7-7 4.5Z'),
    createStar([72, 27], 10),
  ],
);

const FLAG = createVignette(
  'gold',
  [52, 30],
  [
    {
      path: 'M4 100L26 68l6 2L50 42 61 59l5-2 30 43Z',
      fill: createFade(42, 96, 'middle', 'shadow'),
    },
    { path: 'M50 42L61 59l5-2 22 32-28-12-2-11-6-6Z', fill: createFadeOut(42, 88, 'haze') },
    { path: 'M50 19q6-2 10 1t9 1l-4 5 4 6q-5 2-9-1t-10-1Z', fill: 'light' },
    createHighlight('M50 43V18'),
    {
      path: traceDots([
        [46, 93],
        [52, 90],
        [56, 85],
        [51, 81],
        [45, 78],
        [43, 73],
        [47, 69],
        [50, 64],
        [48, 58],
        [49, 52],
      ]),
      stroke: 'tint',
      strokeWidth: 2,
    },
  ],
);

const CAIRN = createVignette(
  'teal',
  [50, 28],
  [
    createSilhouette(traceEllipse([50, 76], 20, 6.5)),
    createSilhouette(traceEllipse([48.5, 64], 15, 5.5)),
    createSilhouette(traceEllipse([51, 54], 10.5, 4.5)),
    createSilhouette(traceEllipse([49.5, 46], 6, 3.5)),
    {
      path: traceDots([
        [22, 46],
        [27, 36],
        [36, 29],
        [64, 29],
        [73, 36],
        [78, 46],
      ]),
      stroke: 'light',
      strokeWidth: 3.4,
      opacity: 0.6,
    },
    createStar([50, 27], 9),
  ],
);

const CLOCK_TOWER = createVignette(
  'sky',
  [50, 44],
  [
    createSilhouette('M37 84V34H63V84Z'),
    createSilhouette('M33 34Q46 26 50 13 54 26 67 34Z'),
    { path: traceEllipse([50, 49], 9), fill: 'light' },
    { path: 'M50 43.5V49l4 2.5', stroke: 'near', strokeWidth: 1.6 },
    { path: 'M45.5 84V73a4.5 4.5 0 0 1 9 0V84Z', fill: 'tint' },
    { path: 'M45.5 84h9L64 100H36Z', fill: createFadeOut(80, 100, 'tint'), opacity: 0.5 },
    createStar([76, 32], 5),
  ],
);

const SIGNPOST = createVignette(
  'ember',
  [50, 36],
  [
    createSilhouette('M48 84V24h4V84Z'),
    createSilhouette('M30 30H68l8 7.5-8 7.5H30Z'),
    createSilhouette('M70 50H32l-8 7.5 8 7.5H70Z'),
    createHighlight('M36 37.5l3 3 5-6M50 37.5H65'),
    { path: `${traceEllipse([38, 57.5], 3)}M47 57.5H63`, stroke: 'tint', strokeWidth: 1.4 },
    createStar([50, 14], 6),
  ],
);

const OPEN_BOOK = createVignette(
  'rose',
  [50, 44],
  [
    createSilhouette('M22 58L17 81Q36 78 50 84 64 78 83 81L78 58Z'),
    {
      path: 'M50 58Q39 50 26 53L22 76Q38 73 50 80 62 73 78 76L74 53Q61 50 50 58Z',
      fill: createFade(52, 100, 'light', 'tint'),
    },
    {
      path: 'M50 58V80M31 59q8-1 14 3M30 64q9-1 15 3M29 69q6-.5 10 .8',
      stroke: 'haze',
      strokeWidth: 1.1,
    },
    createStar([50, 32], 10),
    createStar([65, 41], 4),
    createStar([37, 43], 3),
  ],
);

const MAGNIFIER = createVignette(
  'sky',
  [46, 41],
  [
    createSilhouette('M58 59l4-4L79 73a2.8 2.8 0 0 1-5 4.5Z'),
    { path: traceEllipse([46, 41], 20), stroke: 'tint', strokeWidth: 5.6 },
    { path: traceEllipse([46, 41], 20), stroke: 'near', strokeWidth: 2.8 },
    createStar([46, 41], 10),
  ],
);

const TROPHY = createVignette(
  'gold',
  [50, 27],
  [
    { path: 'M36 44H27q0 14 13 15M64 44h9q0 14-13 15', stroke: 'tint', strokeWidth: 1.8 },
    {
      path: 'M35 39H65Q65 61 53 65q-1 8 5 11H42q6-3 5-11Q35 61 35 39Z',
      fill: createFade(30, 62, 'light', 'tint'),
    },
    {
      path: 'M57 39h8Q65 61 53 65q-1 8 5 11H52Q49 68 51 63 58 56 57 39Z',
      fill: 'haze',
      opacity: 0.35,
    },
    createSilhouette('M38 76H62v7H38Z'),
    createStar([50, 24], 10),
  ],
);

const SAILBOAT = createVignette(
  'violet',
  [72, 26],
  [
    { path: 'M0 70H100V100H0Z', fill: createFade(70, 100, 'far', 'near') },
    { path: 'M47 28V67H25Q40 52 47 28Z', fill: 'light' },
    { path: 'M50 36Q64 50 66 67H50Z', fill: 'tint' },
    createSilhouette('M25 71H71Q67 79 60 79H35Q28 79 25 71Z'),
    {
      path: 'M14 80h8M74 79h12M30 85H52M58 85h10M42 91H60',
      stroke: 'tint',
      strokeWidth: 1.2,
      opacity: 0.5,
    },
    createStar([72, 26], 7),
  ],
);

const CHEST = createVignette(
  'teal',
  [50, 46],
  [
    { path: 'M31 58L18 16H82L69 58Z', fill: createFadeOut(60, 18, 'tint'), opacity: 0.45 },
    { path: 'M35 60L32 42l17-3 4 21Z', fill: 'tint' },
    { path: 'M45 60l3-25 19 2.5L64 60Z', fill: 'light' },
    { path: 'M52 42l10 1.3M51.4 47l10 1.3M50.8 52l6 .8', stroke: 'haze', strokeWidth: 1.1 },
    createSilhouette('M30 64H70V83H30Z'),
    createSilhouette('M27 57H73v8H27Z'),
    createHighlight('M45 72H55'),
    createStar([42, 24], 6),
  ],
);

export const VIGNETTES = {
  visions: TELESCOPE,
  goals: FLAG,
  routines: CAIRN,
  events: CLOCK_TOWER,
  todos: SIGNPOST,
  diary: OPEN_BOOK,
  search: MAGNIFIER,
  completed: TROPHY,
  notFound: SAILBOAT,
  files: CHEST,
};
