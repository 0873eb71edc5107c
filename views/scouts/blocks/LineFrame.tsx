import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import {CheckMark} from '../../../components/forms/CheckMark';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {Line} from '../../../domain/scout/text/lines';
import {intl} from '../../../helpers/intl';
import {MIN_TOUCH_SIZE, spacing} from '../../../helpers/tokens';
import {INPUT_PADDING, TEXT_LINE_HEIGHT} from '../GrowingInput';
import {messages} from './messages';

interface LineFrameProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  line: Line;
  /** An input brings its own vertical padding. */
  hasInput?: boolean;
  onToggle: (line: Line) => void;
}

export function getLineTextStyle({style}: Line) {
  return style === 'heading' ? styles.headingText : styles.text;
}

/** The indent and the bullet or checkbox of a line, around its text or its input. */
export function LineFrame({
  line,
  hasInput,
  onLayout,
  onToggle,
  children,
}: LineFrameProps) {
  const {fontScale} = useWindowDimensions();
  const checkboxTop = (TEXT_LINE_HEIGHT * (fontScale - 1)) / 2;
  const isLaterHeading = line.style === 'heading' && line.prefixStart > 0;
  const isChecked = line.style === 'checked';
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.line,
        styles[line.style],
        isLaterHeading && !hasInput && styles.laterHeading,
        hasInput && styles.inputLine,
      ]}>
      {children}
      {line.style === 'bullet' && (
        <Text
          aria-hidden
          color="accent"
          style={[styles.text, styles.dot, hasInput && styles.inputDot]}>
          •
        </Text>
      )}
      {(isChecked || line.style === 'unchecked') && (
        <Touchable
          role="checkbox"
          aria-label={line.text || intl.formatMessage(messages.emptyItem)}
          aria-checked={isChecked}
          onPress={() => onToggle(line)}
          style={[styles.checkbox, {top: checkboxTop}]}>
          <CheckMark isChecked={isChecked} />
        </Touchable>
      )}
    </View>
  );
}

const CHECKLIST_INDENT = 34;
const CHECKLIST_LINE = {
  minHeight: MIN_TOUCH_SIZE,
  paddingLeft: CHECKLIST_INDENT,
  paddingVertical: INPUT_PADDING,
};

const styles = StyleSheet.create({
  line: {
    minHeight: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    pointerEvents: 'box-none',
  },
  paragraph: {},
  heading: {paddingVertical: spacing.xs},
  laterHeading: {marginTop: spacing.sm},
  bullet: {paddingLeft: 18, paddingVertical: 2},
  unchecked: CHECKLIST_LINE,
  checked: CHECKLIST_LINE,
  text: {fontSize: 16, lineHeight: TEXT_LINE_HEIGHT},
  headingText: {fontSize: 18, lineHeight: TEXT_LINE_HEIGHT, fontWeight: '600'},
  dot: {
    position: 'absolute',
    top: 2,
    left: 2,
    fontWeight: '700',
    pointerEvents: 'none',
  },
  inputLine: {paddingVertical: 0},
  inputDot: {top: INPUT_PADDING},
  checkbox: {
    position: 'absolute',
    left: CHECKLIST_INDENT - MIN_TOUCH_SIZE,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
