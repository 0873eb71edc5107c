import type {Size} from '../../../domain/plot/geometry/bounds';
import {decodeBase64} from '../../../formats/base64';

export function createContext(size: Size): CanvasRenderingContext2D {
  return Object.assign(document.createElement('canvas'), size).getContext(
    '2d',
  )!;
}

export function encodeJpeg(
  canvas: HTMLCanvasElement,
  quality = 85,
): Uint8Array {
  const [, base64] = canvas.toDataURL('image/jpeg', quality / 100).split(',');
  return decodeBase64(base64);
}
