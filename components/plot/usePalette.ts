import {useMemo} from 'react';
import type {Palette} from '../../domain/plot/drawing/pens';
import {useColors} from '../../helpers/theme';
import {applyOpacity, type ColorName} from '../../helpers/tokens';

/** A mid gray that recedes in both themes. It is opaque, so that overlapping walls show no seam. */
const VENUE_INK = '#6B7280';

/** Returns the theme's inks for a drawing that lies on paperColor. A translucent image is mid gray, so the grays over it are stronger. */
export function usePalette(
  paperColor: ColorName,
  {hasImage = false} = {},
): Palette {
  const colors = useColors();
  return useMemo(
    () => ({
      paper: colors[paperColor],
      grid: applyOpacity(colors.border, 0.6),
      venue: hasImage ? colors.textMuted : VENUE_INK,
      structure: hasImage ? colors.text : colors.textMuted,
      data: colors.data,
      network: colors.success,
      power: colors.warning,
      primary: colors.text,
      warning: colors.danger,
      selected: colors.accent,
    }),
    [colors, hasImage, paperColor],
  );
}
