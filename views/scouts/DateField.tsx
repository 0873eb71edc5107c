import LeftOutlined from '@ant-design/icons-svg/es/asn/LeftOutlined';
import RightOutlined from '@ant-design/icons-svg/es/asn/RightOutlined';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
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
import {CONTROL_HEIGHT, CORNER_RADIUS, spacing} from '../../helpers/tokens';
import {useServices} from '../../services/useServices';
import {messages} from './messages';

/** A typed date, with buttons that step it by a day. */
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

  function stepDate(dayCount: number) {
    onChangeText(
      formatShortDate(
        shiftDate(date ?? formatIsoDate(clock.getTimeMs()), dayCount),
      ),
    );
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
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  input: {flex: 1},
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
}));
