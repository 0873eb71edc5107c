import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Columns} from '../../components/Columns';
import {getNumberError} from '../../components/forms/schemas';
import {TextField} from '../../components/forms/TextField';
import {useIsOutputOn} from '../../components/output/outputGuards';
import {ProgressBar} from '../../components/ProgressBar';
import {ScrollContent} from '../../components/ScrollContent';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import type {LiveConsole} from '../../domain/console/LiveConsole';
import {analyzeCurve} from '../../domain/curves/correction';
import {
  listGuideLevels,
  type LevelSource,
} from '../../domain/curves/levelSource';
import {
  MAX_DMX,
  MAX_READING,
  setReading,
  type Curve,
} from '../../domain/curves/records';
import {parseDecimal} from '../../domain/text/parseDecimal';
import {commonMessages} from '../../helpers/messages';
import {spacing} from '../../helpers/tokens';
import {useAppDispatch} from '../../store/hooks';
import {updateRecord} from '../../store/records/thunks';
import {CurveChart} from './CurveChart';
import {messages} from './messages';

const LEVEL_COUNTS = [5, 11, 21];
const READING_RULE = {min: 0, max: MAX_READING, isOptional: true};

/** The text of the reading at dmx. Each valid change saves itself. */
function useReadingField(curve: Curve, dmx: number) {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<{dmx: number; text: string} | null>(null);
  const storedReading = curve.points.find(point => point.dmx === dmx)?.reading;
  const value = draft?.dmx === dmx ? draft.text : String(storedReading ?? '');
  return {
    value,
    error: getNumberError(value, READING_RULE),
    onChangeText(text: string) {
      setDraft({dmx, text});
      if (!getNumberError(text, READING_RULE)) {
        dispatch(
          updateRecord('curves', curve.id, {
            points: setReading(curve.points, dmx, parseDecimal(text)),
          }),
        );
      }
    },
  };
}

interface GuidedEntryProps {
  curve: Curve;
  live: LiveConsole;
  /** Null when another console sets the levels. */
  source: LevelSource | null;
  onFinish: () => void;
}

export function GuidedEntry({curve, live, source, onFinish}: GuidedEntryProps) {
  const {formatMessage} = useIntl();
  const [levelCount, setLevelCount] = useState(LEVEL_COUNTS[1]);
  const [chosenDmx, setChosenDmx] = useState(0);
  const levels = listGuideLevels(levelCount).filter(
    level => !source?.isProtected(level),
  );
  const index = Math.max(
    0,
    levels.findIndex(level => level >= chosenDmx),
  );
  const dmx = levels[index] ?? 0;
  const isLast = index >= levels.length - 1;
  const field = useReadingField(curve, dmx);
  const progress = formatMessage(messages.progress, {
    number: index + 1,
    count: levels.length,
  });

  // Release clears the engine, so the level is set again whenever the output stops or starts.
  const isOutputOn = useIsOutputOn(live.output);
  useEffect(() => {
    if (source) {
      live.engine.apply(source.setLevel(dmx));
    }
  }, [dmx, isOutputOn, live, source]);

  const entry = (
    <>
      <View style={styles.level}>
        <Text variant="label" color="textMuted">
          {progress}
        </Text>
        <Text
          aria-live="polite"
          variant="readout"
          maxFontSizeMultiplier={1}
          style={styles.readout}>
          {formatMessage(messages.level, {dmx, fraction: dmx / MAX_DMX})}
        </Text>
        <ProgressBar label={progress} fraction={(index + 1) / levels.length} />
      </View>
      <TextField
        {...field}
        label={formatMessage(messages.reading)}
        hint={dmx === 0 ? formatMessage(messages.darkHint) : undefined}
        unit={curve.unit}
        inputMode="decimal"
        selectTextOnFocus
      />
      <ButtonRow>
        <Button
          label={formatMessage(messages.previous)}
          isDisabled={index === 0 || Boolean(field.error)}
          onPress={() => setChosenDmx(levels[index - 1])}
        />
        <Button
          variant="primary"
          label={formatMessage(isLast ? commonMessages.done : messages.next)}
          isDisabled={Boolean(field.error)}
          onPress={isLast ? onFinish : () => setChosenDmx(levels[index + 1])}
        />
      </ButtonRow>
      <SegmentedControl
        label={formatMessage(messages.levelCount)}
        options={LEVEL_COUNTS.map(count => ({
          value: count,
          label: formatMessage(messages.levelCountOption, {count}),
        }))}
        value={levelCount}
        onChange={setLevelCount}
      />
      {levels.length < levelCount && (
        <Banner
          tone="warning"
          message={formatMessage(messages.protectedNote)}
        />
      )}
    </>
  );
  return (
    <ScrollContent isFullWidth>
      <Columns
        first={entry}
        second={
          curve.points.length > 0 && (
            <CurveChart analysis={analyzeCurve(curve)} unit={curve.unit} />
          )
        }
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  level: {gap: spacing.xs},
  readout: {fontSize: 38},
});
