import {rgb} from '@cantoo/pdf-lib';

/** The colors of every printed document. They stay distinct in grayscale. */
export const inks = {
  text: rgb(0.08, 0.09, 0.1),
  muted: rgb(0.35, 0.38, 0.44),
  rule: rgb(0.82, 0.84, 0.87),
  band: rgb(0.93, 0.94, 0.95),
  accent: rgb(1, 0.69, 0.13),
  warning: rgb(0.66, 0.26, 0),
  warningBand: rgb(1, 0.95, 0.9),
};
