import type Svg from 'react-native-svg';
import type {Size} from '../../domain/plot/geometry/bounds';

export interface RoomScanner {
  /** True on an iPhone or iPad with LiDAR. */
  isSupported(): boolean;
  /** Needs the camera permission. Resolves to RoomPlan JSON, or to null when canceled. */
  captureRoom(): Promise<string | null>;
}

export interface SvgCapture {
  /** Renders a drawn view to PNG. Its layout size must be pixelSize divided by the pixel ratio. */
  capturePng(svg: Pick<Svg, 'toDataURL'>, pixelSize: Size): Promise<Uint8Array>;
}

export interface PlotServices {
  roomScanner: RoomScanner;
  svgCapture: SvgCapture;
}
