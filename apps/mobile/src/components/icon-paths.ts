const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const dot = (x: number, y: number): string => circle(x, y, 0.25);

const box = (x: number, y: number, width: number, height: number): string =>
  `M${x + 2} ${y}h${width - 4}a2 2 0 0 1 2 2v${height - 4}a2 2 0 0 1-2 2h${4 - width}a2 2 0 0 1-2-2v${4 - height}a2 2 0 0 1 2-2z`;

const ring = circle(12, 12, 9);

/** The strokes of each icon, on a grid of 24 by 24. */
export const iconPaths = {
  menu: ['M4 6.5h16M4 12h16M4 17.5h16'],
  back: ['M14.5 5l-7 7 7 7'],
  more: [circle(5, 12, 0.8), circle(12, 12, 0.8), circle(19, 12, 0.8)],
  close: ['M6 6l12 12M18 6L6 18'],
  'chevron-down': ['M6 9.5l6 6 6-6'],
  'chevron-right': ['M9.5 6l6 6-6 6'],
  'arrow-up': ['M12 19V5M6 11l6-6 6 6'],
  'arrow-down': ['M12 5v14M6 13l6 6 6-6'],
  plus: ['M12 5v14M5 12h14'],
  check: ['M5 12.5l4.5 4.5L19 7'],
  'double-check': ['M2 12.5L6.5 17 16 7M11.5 16l1 1L22 7'],
  clock: [ring, 'M12 7v5l3.2 2'],
  alert: [ring, 'M12 7.5v5.2', dot(12, 16.2)],
  'cloud-off': [
    'M17.5 18.5h-11a4.3 4.3 0 0 1-.6-8.6 6 6 0 0 1 .9-2.1',
    'M10.5 5.2a6 6 0 0 1 7.4 4.9 4.3 4.3 0 0 1 3.3 6.3',
    'M3.5 4.5l17 17',
  ],
  refresh: ['M20 12a8 8 0 1 1-2.4-5.7L20 8.7', 'M20 4v4.7h-4.7'],
  emoji: [ring, 'M8.3 14.3a4.4 4.4 0 0 0 7.4 0', dot(9, 9.8), dot(15, 9.8)],
  paperclip: [
    'M20 11.5l-7.8 7.8a5 5 0 0 1-7.1-7.1l8.2-8.2a3.4 3.4 0 0 1 4.8 4.8l-8.1 8.1a1.7 1.7 0 0 1-2.4-2.4L15 7.1',
  ],
  image: [box(3.5, 4, 17, 16), circle(9, 9.5, 1.5), 'M6 20l9.5-8.5 5 4.5'],
  file: [
    'M13.5 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8.5z',
    'M13.5 3v5.5H19M9 13h6M9 16.5h4',
  ],
  download: ['M12 4v11M7.5 10.5L12 15l4.5-4.5M4.5 16v2a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-2'],
  copy: [box(8.5, 8.5, 12, 12), 'M5 15.4a2 2 0 0 1-1.5-1.9v-8a2 2 0 0 1 2-2h8A2 2 0 0 1 15.4 5'],
  external: ['M10 5H6a2 2 0 0 0-2 2v11a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-4M14 4h6v6M20 4l-9 9'],
  trash: [
    'M4 7h16M9 7V5a1.5 1.5 0 0 1 1.5-1.5h3A1.5 1.5 0 0 1 15 5v2',
    'M6 7l.8 11.6a2 2 0 0 0 2 1.9h6.4a2 2 0 0 0 2-1.9L18 7M10 11v5.5M14 11v5.5',
  ],
  bell: ['M4.5 17l1.7-3V9.3a5.8 5.8 0 0 1 11.6 0V14l1.7 3zM10 20.2a2.8 2.8 0 0 0 4 0'],
  mail: [box(3, 5, 18, 14), 'M3.5 7.5L12 13l8.5-5.5'],
  globe: [ring, 'M3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18'],
  team: [
    circle(9, 8, 3.5),
    'M2.5 20a6.5 5.5 0 0 1 13 0M15.8 4.7a3.5 3.5 0 0 1 0 6.6M18 15a5.8 5.8 0 0 1 3.5 5',
  ],
  stats: ['M4 4v14a2 2 0 0 0 2 2h14M9 16v-4M13.5 16V7M18 16v-6'],
  code: ['M7.5 7.5L3 12l4.5 4.5M16.5 7.5L21 12l-4.5 4.5M13.5 5l-3 14'],
  card: [box(3, 5, 18, 14), 'M3 10h18M7 15h3'],
  settings: [
    'M4 7.5h8.5M17.5 7.5H20M4 16.5h2.5M11.5 16.5H20',
    circle(15, 7.5, 2.5),
    circle(9, 16.5, 2.5),
  ],
  'sign-out': ['M10 4H6a2 2 0 0 0-2 2v12a2 2 0 0 0 2 2h4M10 12h10M16 8l4 4-4 4'],
} satisfies Record<string, string[]>;

export type IconName = keyof typeof iconPaths;
