import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Touchable} from '../../../components/Touchable';
import {
  INK_COLORS,
  INK_WIDTHS,
  type MarkupTool,
} from '../../../domain/scout/markup/tools';
import {createThemedStyles} from '../../../helpers/theme';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  PILL_RADIUS,
} from '../../../helpers/tokens';
import {messages} from './messages';

const COLOR_NAMES = Object.keys(INK_COLORS) as (keyof typeof INK_COLORS)[];
const WIDTH_NAMES = Object.keys(INK_WIDTHS) as (keyof typeof INK_WIDTHS)[];
/** Shows each width about as thick as it draws on a phone. */
const SAMPLE_UNIT_LENGTH = 400;

interface InkPickerProps {
  tool: MarkupTool;
  onChange: (changes: Partial<MarkupTool>) => void;
}

export function InkPicker({tool, onChange}: InkPickerProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  return (
    <View style={styles.row}>
      <View
        role="radiogroup"
        aria-label={formatMessage(messages.color)}
        style={styles.row}>
        {COLOR_NAMES.map(name => (
          <InkOption
            key={name}
            label={formatMessage(messages[name])}
            isSelected={tool.color === INK_COLORS[name]}
            onPress={() => onChange({color: INK_COLORS[name]})}>
            <View
              style={[styles.swatch, {backgroundColor: INK_COLORS[name]}]}
            />
          </InkOption>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={formatMessage(messages.width)}
        style={styles.row}>
        {WIDTH_NAMES.map(name => (
          <InkOption
            key={name}
            label={formatMessage(messages[name])}
            isSelected={tool.width === INK_WIDTHS[name]}
            onPress={() => onChange({width: INK_WIDTHS[name]})}>
            <View
              style={[
                styles.line,
                {height: INK_WIDTHS[name] * SAMPLE_UNIT_LENGTH},
              ]}
            />
          </InkOption>
        ))}
      </View>
    </View>
  );
}

function InkOption({
  label,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<{
  label: string;
  isSelected: boolean;
  onPress: () => void;
}>) {
  const styles = useThemedStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {children}
      </View>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row'},
  option: {
    width: MIN_TOUCH_SIZE,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
  },
  ring: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: colors.bar,
  },
  selectedRing: {borderColor: colors.barText},
  swatch: {width: 26, height: 26, borderRadius: PILL_RADIUS},
  line: {width: 20, borderRadius: PILL_RADIUS, backgroundColor: colors.barText},
}));
