const TAG =
  "M11.5 5h8a3 3 0 0 1 2.3 1.1l5.4 6.6a2 2 0 0 1 0 2.6l-5.4 6.6a3 3 0 0 1-2.3 1.1h-8a2.5 2.5 0 0 1-2.5-2.5v-13a2.5 2.5 0 0 1 2.5-2.5z";
const HOLE = "M20.5 12.2a1.8 1.8 0 1 0 0 3.6a1.8 1.8 0 0 0 0-3.6z";
const SPEED_LINES =
  "M3.5 8.5h3a1 1 0 0 1 0 2h-3a1 1 0 0 1 0-2zM1.3 13h5.2a1 1 0 0 1 0 2h-5.2a1 1 0 0 1 0-2zM3.5 17.5h3a1 1 0 0 1 0 2h-3a1 1 0 0 1 0-2z";

/** The Salewire mark as an even-odd SVG path in a 28 × 28 box. */
export const BRAND_MARK_PATH = TAG + HOLE + SPEED_LINES;
