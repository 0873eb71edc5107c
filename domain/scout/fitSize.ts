import type {Size} from '../plot/geometry/bounds';

/** Returns the largest size with aspectRatio that fits inside bounds. */
export function fitAspectRatio(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return {width, height: width / aspectRatio};
}

/** Scales size down, in whole pixels, until neither side exceeds maxSidePx. */
export function limitPixelSize(size: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
