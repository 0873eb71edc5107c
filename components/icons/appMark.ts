/** The Trimheight mark: a truss, a fixture and its beam, in a 108-unit square. */
const APP_MARK_SIZE = 108;
const APP_MARK_BACKGROUND = '#0B0C0E';

/** The paths stay inside the 66-unit circle that every Android icon mask keeps. */
const APP_MARK_SVG_BODY = `
<path d="M48.5 57h11l12 23h-35z" fill="#FFB020"/>
<g fill="none" stroke="#F3F4F6" stroke-linecap="round" stroke-linejoin="round">
<path d="M32 31h44M32 41h44M54 41v5" stroke-width="2.6"/>
<path d="M34 41l5-10 5 10 5-10 5 10 5-10 5 10 5-10 5 10" stroke-width="1.6"/>
</g>
<path d="M48.5 54.6V49a4 4 0 0 1 4-4h3a4 4 0 0 1 4 4v5.6z" fill="#F3F4F6"/>`;

/** Returns the mark as an SVG document, cropped by inset units on each side. */
export function createAppMarkSvg({
  inset,
  hasBackground,
}: {
  inset: number;
  hasBackground: boolean;
}): string {
  const size = APP_MARK_SIZE - 2 * inset;
  const background = hasBackground
    ? `<rect width="${APP_MARK_SIZE}" height="${APP_MARK_SIZE}" fill="${APP_MARK_BACKGROUND}"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${inset} ${inset} ${size} ${size}">${background}${APP_MARK_SVG_BODY}</svg>`;
}
