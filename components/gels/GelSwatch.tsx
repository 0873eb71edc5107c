import {StyleSheet, View} from 'react-native';
import type {Gel, GelCategory} from '../../domain/gels/gels';
import {useColors} from '../../helpers/theme';
import {applyOpacity} from '../../helpers/tokens';

const LIGHT_COLOR = '#F7F7F5';
const CATEGORY_COLORS: Record<GelCategory, string> = {
  blue: '#2F6FE8',
  orange: '#FF7A00',
  straw: '#F7A400',
  orangeNeutral: '#8A4A12',
  plusGreen: '#6FD02A',
  minusGreen: '#F0489E',
  neutral: '#202124',
  diffusion: '#B4B8BF',
  scrim: '#3A3D42',
  custom: '#6B7280',
};
/** The shift at which a correction gel is drawn at full strength. */
const FULL_STRENGTH_MIRED = 260;
const SWATCH_SIZE = 34;
const SHEET_OFFSET = 11;

function getTint({category, miredShift, transmission}: Gel): string {
  const strength = Math.max(
    1 - transmission,
    Math.abs(miredShift ?? 0) / FULL_STRENGTH_MIRED,
  );
  return applyOpacity(CATEGORY_COLORS[category], Math.min(1, strength));
}

/** An impression of one or two sheets overlapping on a light box. */
export function GelSwatch({gels}: {gels: readonly Gel[]}) {
  return (
    <View style={[styles.swatch, {borderColor: useColors().border}]}>
      {gels.map((gel, index) => (
        <View
          key={index}
          style={[
            StyleSheet.absoluteFill,
            {left: index * SHEET_OFFSET, backgroundColor: getTint(gel)},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: 7,
    borderWidth: StyleSheet.hairlineWidth,
    backgroundColor: LIGHT_COLOR,
    overflow: 'hidden',
  },
});
