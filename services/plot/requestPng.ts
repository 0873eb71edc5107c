import type Svg from 'react-native-svg';
import type {Size} from '../../domain/plot/geometry/bounds';
import {decodeBase64} from '../../formats/base64';

/** size is in the unit that the platform's renderer takes. */
export async function requestPng(
  svg: Pick<Svg, 'toDataURL'>,
  size: Size,
): Promise<Uint8Array> {
  const base64 = await new Promise<string | undefined>(resolve =>
    svg.toDataURL(resolve, size),
  );
  if (!base64) {
    throw new Error(`No image was rendered at ${size.width} x ${size.height}`);
  }
  // The native encoders may break the text into lines.
  return decodeBase64(base64.replace(/\s/g, ''));
}
