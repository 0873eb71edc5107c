import {useWindowDimensions} from 'react-native';
import {useIsWideLayout} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';

export const INSPECTOR_WIDTH = 360;
export const MAX_CELL_FONT_SCALE = 1.2;
/** Rows that a list keeps beyond its edges also render on each paint. */
export const LIVE_DRAW_DISTANCE = 100;
/** In points at 100% text. Below it, the flicker finder needs the height of the source card. */
const MIN_FULL_HEADER_HEIGHT = 660;
const MIN_CELL_WIDTH = 32;
/** Counts in which a channel number is easy to find, widest first. */
const COLUMN_COUNTS = [20, 16, 10, 8];
const MIN_COLUMN_COUNT = 5;

export function useViewerLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const hasInspector = useIsWideLayout() || width > height;
  const bodyWidth =
    width - (hasInspector ? INSPECTOR_WIDTH : 0) - 2 * spacing.lg;
  const cellWidth = MIN_CELL_WIDTH * Math.min(fontScale, MAX_CELL_FONT_SCALE);
  return {
    hasInspector,
    isShort: !hasInspector && height / fontScale < MIN_FULL_HEADER_HEIGHT,
    columnCount:
      COLUMN_COUNTS.find(count => count * cellWidth <= bodyWidth) ??
      MIN_COLUMN_COUNT,
  };
}
