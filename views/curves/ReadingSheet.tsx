import {useIntl} from 'react-intl';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {FieldRow} from '../../components/forms/Field';
import {FormTextField} from '../../components/forms/formFields';
import {FormSheet} from '../../components/forms/FormSheet';
import {createNumberSchema} from '../../components/forms/schemas';
import {
  MAX_DMX,
  MAX_READING,
  setReading,
  type Curve,
  type CurvePoint,
} from '../../domain/curves/records';
import {parseDecimal} from '../../domain/text/parseDecimal';
import {useShowToast} from '../../helpers/toast';
import {useAppDispatch} from '../../store/hooks';
import {updateRecord} from '../../store/records/thunks';
import {messages} from './messages';

interface ReadingSheetProps {
  curve: Curve;
  /** Undefined for a new reading. */
  point: CurvePoint | undefined;
  onClose: () => void;
}

export function ReadingSheet({curve, point, onClose}: ReadingSheetProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const otherPoints = curve.points.filter(({dmx}) => dmx !== point?.dmx);

  function savePoints(points: CurvePoint[]) {
    onClose();
    return dispatch(updateRecord('curves', curve.id, {points}));
  }

  return (
    <FormSheet
      title={formatMessage(point ? messages.editReading : messages.addReading)}
      initialValues={{
        dmx: String(point?.dmx ?? ''),
        reading: String(point?.reading ?? ''),
      }}
      schema={object({
        dmx: createNumberSchema({min: 0, max: MAX_DMX, isInteger: true}).test(
          'unique',
          formatMessage(messages.levelTaken),
          (text = '') =>
            otherPoints.every(({dmx}) => dmx !== parseDecimal(text)),
        ),
        reading: createNumberSchema({min: 0, max: MAX_READING}),
      })}
      onSubmit={({dmx, reading}) =>
        savePoints(
          setReading(otherPoints, parseDecimal(dmx)!, parseDecimal(reading)),
        )
      }
      onClose={onClose}>
      <FieldRow>
        <FormTextField
          name="dmx"
          label={formatMessage(messages.dmxLevel)}
          inputMode="numeric"
          autoFocus={!point}
        />
        <FormTextField
          name="reading"
          label={formatMessage(messages.reading)}
          unit={curve.unit}
          inputMode="decimal"
          autoFocus={Boolean(point)}
          selectTextOnFocus
        />
      </FieldRow>
      {point && (
        <Button
          variant="danger"
          label={formatMessage(messages.deleteReading)}
          onPress={() =>
            showToast({
              message: formatMessage(messages.readingDeleted),
              onUndo: savePoints(otherPoints),
            })
          }
        />
      )}
    </FormSheet>
  );
}
