import {memo} from 'react';
import {useIntl} from 'react-intl';
import {Badge} from '../../components/Badge';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {Row} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {analyzeCurve} from '../../domain/curves/correction';
import {
  CURVE_TARGETS,
  MAX_DMX,
  type Curve,
  type CurvePoint,
} from '../../domain/curves/records';
import {useAppDispatch} from '../../store/hooks';
import {updateRecord} from '../../store/records/thunks';
import {CurveChart} from './CurveChart';
import {CurveNotes} from './CurveNotes';
import {messages} from './messages';

interface CurveResultsProps {
  curve: Curve;
  /** Memoize it, so that an edit renders only its own row. */
  onPressReading: (point: CurvePoint) => void;
}

/** The chart beside its table of readings. */
export function CurveResults({curve, onPressReading}: CurveResultsProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const analysis = analyzeCurve(curve);
  const {unit} = curve;

  const chart = (
    <Section title={formatMessage(messages.target)}>
      <SegmentedControl
        label={formatMessage(messages.target)}
        options={CURVE_TARGETS.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={curve.target}
        onChange={target =>
          dispatch(updateRecord('curves', curve.id, {target}))
        }
      />
      <CurveChart analysis={analysis} unit={unit} />
      <CurveNotes analysis={analysis} />
    </Section>
  );
  const table = (
    <Section title={formatMessage(messages.readings)}>
      <RowGroup>
        {curve.points.map(point => (
          <ReadingRow
            key={point.dmx}
            point={point}
            unit={unit}
            isWrongWay={analysis.wrongWayPoints.includes(point)}
            onPress={onPressReading}
          />
        ))}
      </RowGroup>
    </Section>
  );
  return (
    <ScrollContent isFullWidth>
      <Columns first={chart} second={table} />
    </ScrollContent>
  );
}

interface ReadingRowProps {
  point: CurvePoint;
  unit: string;
  isWrongWay: boolean;
  onPress: (point: CurvePoint) => void;
}

const ReadingRow = memo(
  ({point, unit, isWrongWay, onPress}: ReadingRowProps) => {
    const {formatMessage} = useIntl();
    return (
      <Row
        title={formatMessage(messages.level, {
          dmx: point.dmx,
          fraction: point.dmx / MAX_DMX,
        })}
        value={formatMessage(messages.readingValue, {
          reading: point.reading,
          unit,
        })}
        trailing={
          isWrongWay && (
            <Badge tone="danger" label={formatMessage(messages.wrongWay)} />
          )
        }
        onPress={() => onPress(point)}
      />
    );
  },
);
