/** From the middle of a line of digits to its baseline, as a fraction of the font size. */
export const BASELINE_OFFSET = 0.355;

const NARROW_CHARACTERS = ` !"'(),-./:;I[]fijlrt|·°’`;
const WIDE_CHARACTERS = '%@MWmw';
const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';

function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.31;
  }
  if (
    WIDE_CHARACTERS.includes(character) ||
    character >= FIRST_FULL_WIDTH_CHARACTER
  ) {
    return 0.92;
  }
  return character === character.toLowerCase() ? 0.565 : 0.66;
}

/** The screen and the PDF have different sans-serif fonts, so layout uses widths that suit both. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    width += estimateCharacterWidth(text[index]);
  }
  return width * fontSize;
}
