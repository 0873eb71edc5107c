import CalendarOutlined from '@ant-design/icons-svg/es/asn/CalendarOutlined';
import LeftOutlined from '@ant-design/icons-svg/es/asn/LeftOutlined';
import RightOutlined from '@ant-design/icons-svg/es/asn/RightOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, View} from 'react-native';
import {TextField} from '../../components/forms/TextField';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {
  formatIsoDate,
  formatLongDate,
  formatShortDate,
  parseDate,
  shiftDate,
} from '../../domain/scout/dates';
import {createThemedStyles} from '../../helpers/theme';
import {
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../helpers/tokens';
import {useServices} from '../../services/useServices';
import {CalendarSheet} from './CalendarSheet';
import {messages} from './messages';

/** A date that is typed, stepped by a day or picked from a calendar. */
export function DateField({
  text,
  onChangeText,
}: {
  text: string;
  onChangeText: (text: string) => void;
}) {
  const {formatMessage} = useIntl();
  const {clock} = useServices();
  const styles = useThemedStyles();
  const date = parseDate(text, clock.getTimeMs());
  const validDate = date ?? formatIsoDate(clock.getTimeMs());
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const setDate = (nextDate: string) => onChangeText(formatShortDate(nextDate));
  const stepDate = (dayCount: number) =>
    setDate(shiftDate(validDate, dayCount));

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.input}>
          <TextField
            label={formatMessage(messages.date)}
            value={text}
            onChangeText={onChangeText}
          />
        </View>
        <IconButton
          icon={CalendarOutlined}
          label={formatMessage(messages.chooseDate)}
          onPress={openCalendar}
          style={styles.button}
        />
        <IconButton
          icon={LeftOutlined}
          label={formatMessage(messages.previousDay)}
          onPress={() => stepDate(-1)}
          style={styles.button}
        />
        <IconButton
          icon={RightOutlined}
          label={formatMessage(messages.nextDay)}
          onPress={() => stepDate(1)}
          style={styles.button}
        />
      </View>
      <Text
        role={date ? undefined : 'alert'}
        variant="caption"
        color={date ? 'textMuted' : 'danger'}>
        {date ? formatLongDate(date) : formatMessage(messages.dateInvalid)}
      </Text>
      {isCalendarOpen && (
        <CalendarSheet
          date={validDate}
          onChange={setDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  input: {flex: 1},
  button: {
    width: MIN_TOUCH_SIZE,
    height: CONTROL_HEIGHT,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
}));
