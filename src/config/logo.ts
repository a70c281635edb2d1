import { brandColors } from './colors';

/** The flame over an open book, on a 100×100 canvas, for a navy background. */
export const LOGO_PATHS = [
  {
    fill: brandColors.accent,
    d: 'M50 4c2 14 17 21 17 36a17 17 0 0 1-34 0c0-7 3-12 7-16 0 4 1 7 4 8-1-10 1-20 6-28z',
  },
  { fill: brandColors.accentLight, d: 'M50 32c4 5 8 9 8 14a8 8 0 0 1-16 0c0-5 4-9 8-14z' },
  {
    fill: brandColors.text,
    d: 'M8 65c14-5 29-4 40 5v25c-11-8-26-9-40-5zM92 65c-14-5-29-4-40 5v25c11-8 26-9 40-5z',
  },
];
