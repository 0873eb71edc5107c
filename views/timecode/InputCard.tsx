import times from 'lodash-es/times';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {formatSignedNumber} from '../../helpers/formatSignedNumber';
import {useActiveEffect} from '../../helpers/navigation';
import {useColors} from '../../helpers/theme';
import {spacing, type ColorName} from '../../helpers/tokens';
import {messages} from './messages';
import {useSession, useSessionValue} from './sessionContext';
import {useAudioRoute} from './useAudioRoute';

const SEGMENT_COUNT = 30;
const SEGMENT_STEP_DB = 2;
const METER_FLOOR_DBFS = -SEGMENT_COUNT * SEGMENT_STEP_DB;
const WARNING_LEVEL_DBFS = -4;

function getSegmentColor(index: number, levelDbfs: number): ColorName {
  const segmentDbfs = METER_FLOOR_DBFS + index * SEGMENT_STEP_DB;
  if (segmentDbfs >= levelDbfs) {
    return 'surfaceRaised';
  }
  return segmentDbfs >= WARNING_LEVEL_DBFS ? 'warning' : 'success';
}

/** Opens the input whenever the screen becomes active, and shows its level. */
export function InputCard() {
  const {formatMessage} = useIntl();
  const colors = useColors();
  const session = useSession();
  const port = formatMessage(messages[`input.${useAudioRoute().input}`]);
  const isInputOpen = useSessionValue(snapshot => snapshot.isInputOpen);
  const levelDbfs = useSessionValue(snapshot =>
    snapshot.levelDbfs === null ? null : Math.round(snapshot.levelDbfs),
  );
  const meterDbfs = levelDbfs ?? METER_FLOOR_DBFS;
  useActiveEffect(useCallback(() => session.startInput(), [session]));

  return (
    <Card>
      <View accessible style={styles.header}>
        <Text variant="rowTitle">{formatMessage(messages.input)}</Text>
        <Text variant="caption" color="textMuted">
          {levelDbfs === null
            ? formatMessage(messages.inputSilent, {port})
            : formatMessage(messages.inputSummary, {
                port,
                level: formatSignedNumber(levelDbfs),
              })}
        </Text>
      </View>
      <View aria-hidden style={styles.meter}>
        {times(SEGMENT_COUNT, index => (
          <View
            key={index}
            style={[
              styles.segment,
              {backgroundColor: colors[getSegmentColor(index, meterDbfs)]},
            ]}
          />
        ))}
      </View>
      {levelDbfs === 0 && (
        <Text variant="caption" color="warning">
          {formatMessage(messages.inputClipping)}
        </Text>
      )}
      {!isInputOpen && (
        <Button
          label={formatMessage(messages.listenAgain)}
          onPress={() => {
            session.dismissNotice();
            session.startInput();
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  meter: {flexDirection: 'row', gap: 2},
  segment: {flex: 1, height: 14, borderRadius: 2},
});
