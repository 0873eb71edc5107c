import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {RowGroup} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import type {SunDay} from '../../../domain/scout/sun/sunDay';
import {
  formatSunPosition,
  listSunEvents,
  SUN_EVENT_LABELS,
} from '../../../domain/scout/sun/sunEvents';
import {spacing, type ColorName} from '../../../helpers/tokens';
import {messages} from './messages';

export function SunTimes({day}: {day: SunDay}) {
  const {formatMessage} = useIntl();
  return (
    <Section title={formatMessage(messages.times)}>
      {!day.sunrise && !day.sunset && (
        <Banner
          tone="data"
          message={formatMessage(
            day.noon.elevationDeg > 0 ? messages.alwaysUp : messages.alwaysDown,
          )}
        />
      )}
      <RowGroup>
        {listSunEvents(day).map(({name, time, angle}) => (
          <View key={name} accessible style={styles.row}>
            <Text style={styles.cell}>{SUN_EVENT_LABELS[name]}</Text>
            {angle && <Text color="textMuted">{angle}</Text>}
            <Text
              variant="rowTitle"
              color={name.endsWith('GoldenHour') ? 'accent' : 'text'}>
              {time}
            </Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

export function SunHours({day}: {day: SunDay}) {
  const {formatMessage} = useIntl();
  return (
    <Section title={formatMessage(messages.byHour)}>
      <RowGroup>
        <HourRow
          color="textMuted"
          cells={[messages.time, messages.bearing, messages.elevation].map(
            message => formatMessage(message),
          )}
        />
        {day.hours.map(position => (
          <HourRow
            key={position.timeMs}
            color="text"
            cells={formatSunPosition(position, day.timeZone)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function HourRow({cells, color}: {cells: string[]; color: ColorName}) {
  return (
    <View accessible style={styles.row}>
      {cells.map((text, index) => (
        <Text
          key={index}
          color={color}
          maxFontSizeMultiplier={1.3}
          style={[styles.cell, index > 0 && styles.number]}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  cell: {flex: 1},
  number: {textAlign: 'right'},
});
