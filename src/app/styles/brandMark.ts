import { LIGHT_PALETTE } from './palette';

const buildSeatPath = (x: number, y: number): string =>
  `M${x + 6},${y}h16a6,6 0 0 1 6,6v16a6,6 0 0 1 -6,6h-16a6,6 0 0 1 -6,-6v-16a6,6 0 0 1 6,-6z`;

/** Four seats, one of them ticked, in a 100 by 100 view box. The app icons are generated from it. */
export const BRAND_MARK = {
  background: LIGHT_PALETTE.accent,
  paths: [
    { d: buildSeatPath(19, 19) + buildSeatPath(53, 19) + buildSeatPath(19, 53), fill: LIGHT_PALETTE.onAccent },
    { d: buildSeatPath(53, 53), fill: LIGHT_PALETTE.status.L.fill },
    { d: 'M58.5,67.5l2.8,-2.8l3.7,3.7l7.7,-7.7l2.8,2.8l-10.5,10.5z', fill: LIGHT_PALETTE.status.L.text },
  ],
};
