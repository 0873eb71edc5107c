/** A live screen has a fixed height, so larger text would take the faders' travel. */
export const MAX_TITLE_SCALE = 1.25;
export const MAX_CAPTION_SCALE = 1.15;
