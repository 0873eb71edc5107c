import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../helpers/tokens';
import {Text} from './Text';

const NO_VALUE = '—';
const MAX_FULL_SIZE_LENGTH = 9;

interface ReadoutProps {
  /** Names the value for a screen reader. */
  label: string;
  /** Null while the inputs give no result. */
  value: string | null;
  unit?: string;
  color?: ColorName;
  caption?: string;
}

/** A calculator's main result. */
export function Readout({label, value, unit, color, caption}: ReadoutProps) {
  const unitSuffix = value !== null && unit ? ` ${unit}` : '';
  const valueText = value ?? NO_VALUE;
  return (
    <View>
      <Text
        role="status"
        aria-label={`${label}: ${valueText}${unitSuffix}`}
        variant="readout"
        color={value === null ? 'textMuted' : color}
        maxFontSizeMultiplier={1}
        style={[
          styles.centered,
          valueText.length > MAX_FULL_SIZE_LENGTH && styles.longValue,
        ]}>
        {valueText}
        <Text variant="title" color="textMuted" maxFontSizeMultiplier={1}>
          {unitSuffix}
        </Text>
      </Text>
      {caption ? (
        <Text color="textMuted" style={styles.centered}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  longValue: {fontSize: 34},
});
