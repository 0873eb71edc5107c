import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import type {CurveAnalysis} from '../../domain/curves/correction';
import {MAX_DMX} from '../../domain/curves/records';
import {messages} from './messages';

export function CurveNotes({analysis}: {analysis: CurveAnalysis}) {
  const {formatMessage} = useIntl();
  const {steps, usedPoints, wrongWayPoints, isFalling} = analysis;
  if (steps.length === 0) {
    return (
      <Banner tone="data" message={formatMessage(messages.needsReadings)} />
    );
  }
  const first = usedPoints[0].dmx;
  const last = usedPoints[usedPoints.length - 1].dmx;
  return (
    <>
      {wrongWayPoints.length > 0 && (
        <Banner
          tone="danger"
          message={formatMessage(messages.wrongWayNote, {
            count: wrongWayPoints.length,
            levels: wrongWayPoints.map(({dmx}) => dmx).join(', '),
          })}
        />
      )}
      {(first > 0 || last < MAX_DMX) && (
        <Banner
          tone="warning"
          message={formatMessage(messages.partialNote, {first, last})}
        />
      )}
      {isFalling && (
        <Banner tone="data" message={formatMessage(messages.fallingNote)} />
      )}
    </>
  );
}
