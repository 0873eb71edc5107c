import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {
  MAX_CAPTION_SCALE,
  MAX_TITLE_SCALE,
} from '../../../components/output/textScale';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles} from '../../../helpers/theme';
import {CORNER_RADIUS, MIN_TOUCH_SIZE, spacing} from '../../../helpers/tokens';
import {useServices} from '../../../services/useServices';
import {FillingScrollView} from '../controls/FillingScrollView';
import {messages} from '../messages';
import type {WorkspaceProps} from '../useWorkspace';
import {useKeypad, type Key} from './useKeypad';

const KEY_ROWS: Key[][] = [
  [7, 8, 9, 'thru', 'backspace'],
  [4, 5, 6, 'plus', 'minus'],
  [1, 2, 3, 'at', 'full'],
  ['clear', 0, 'out', 'enter'],
];
const KEY_INSET = 3;

export function Keypad({workspace}: WorkspaceProps) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const styles = useThemedStyles();
  const {line, feedback, pressKey} = useKeypad(workspace);
  const getLabel = (key: Key) =>
    typeof key === 'number' ? String(key) : formatMessage(messages[key]);

  function renderKey(key: Key) {
    const isDigit = typeof key === 'number';
    const isEnter = key === 'enter';
    return (
      <Touchable
        key={key}
        onPress={() => {
          haptics.play('tick');
          pressKey(key);
        }}
        style={[styles.key, isEnter && styles.wideKey]}>
        <View
          style={[
            styles.keycap,
            isDigit && styles.digitKeycap,
            isEnter && styles.enterKeycap,
          ]}>
          <Text
            variant={isDigit ? 'title' : 'rowTitle'}
            color={isEnter ? 'onAccentFill' : 'text'}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {getLabel(key)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <FillingScrollView contentStyle={styles.keypad}>
      <View style={styles.display}>
        <Text
          variant="title"
          color={line.length > 0 ? 'accent' : 'textMuted'}
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {line.map(getLabel).join(' ') ||
            formatMessage(messages.keypadPlaceholder)}
        </Text>
        <Text
          aria-live="polite"
          variant="caption"
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          color={feedback.isError ? 'danger' : 'textMuted'}>
          {feedback.text}
        </Text>
      </View>
      {KEY_ROWS.map((keys, index) => (
        <View key={index} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </FillingScrollView>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  keypad: {paddingHorizontal: spacing.lg - KEY_INSET},
  display: {
    flexGrow: 0.4,
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
  },
  row: {flexGrow: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row'},
  key: {width: '20%', padding: KEY_INSET},
  wideKey: {width: '40%'},
  keycap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  digitKeycap: {backgroundColor: colors.surfaceRaised},
  enterKeycap: {backgroundColor: colors.accentFill},
}));
