import memoize from 'lodash-es/memoize';
import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {darkColors, type Colors} from './tokens';

const WIDE_LAYOUT_MIN_WIDTH = 700;
const MAX_REGULAR_FONT_SCALE = 1.2;

export const ColorsContext = createContext(darkColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Returns a hook that gives the styles for the current theme. Each theme's sheet is built once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const getStyles = memoize((colors: Colors) =>
    StyleSheet.create(buildStyles(colors)),
  );
  return function useThemedStyles() {
    return getStyles(useColors());
  };
}

/** True when the phone's text size leaves no width for decoration beside a label. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** True on a tablet, and on a large phone in landscape. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
