/** Portrait width and height, in points. */
const PAPER_SIZES = {
  A4: [595.28, 841.89],
  A3: [841.89, 1190.55],
  A2: [1190.55, 1683.78],
  A1: [1683.78, 2383.94],
  A0: [2383.94, 3370.39],
  Letter: [612, 792],
  Tabloid: [792, 1224],
  'Arch C': [1296, 1728],
  'Arch D': [1728, 2592],
  'Arch E': [2592, 3456],
} as const;

export type PaperName = keyof typeof PAPER_SIZES;
export type OfficePaperName = Extract<PaperName, 'A4' | 'Letter'>;
export type Orientation = 'portrait' | 'landscape';

/** Returns the width and height in points, as PDFDocument.addPage takes them. */
export function getPageSize(
  paperName: PaperName,
  orientation: Orientation = 'portrait',
): [number, number] {
  const [shortSide, longSide] = PAPER_SIZES[paperName];
  return orientation === 'portrait'
    ? [shortSide, longSide]
    : [longSide, shortSide];
}
