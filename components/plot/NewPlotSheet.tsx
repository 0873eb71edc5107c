import {useIntl} from 'react-intl';
import {lazy, object} from 'yup';
import {
  createRectangularRoom,
  createRoomPlot,
} from '../../domain/plot/createRoomPlot';
import {createPlot, type Plot, type PlotKind} from '../../domain/plot/records';
import {parseLength, type LengthUnit} from '../../domain/units/length';
import {commonMessages} from '../../helpers/messages';
import {useAppSelector} from '../../store/hooks';
import {selectListedPlots} from '../../store/plots/selectors';
import {selectSettings} from '../../store/settings';
import {FieldRow} from '../forms/Field';
import {
  FormSegmentedField,
  FormSelectField,
  FormTextField,
} from '../forms/formFields';
import {FormSheet} from '../forms/FormSheet';
import {createNameSchema} from '../forms/schemas';
import {Text} from '../Text';
import {createLengthSchema, LENGTH_INPUT_PROPS} from './lengthRule';
import {plotMessages} from './messages';
import {useKindOptions, useShowOptions} from './plotOptions';
import {useOpenNewPlot} from './useOpenNewPlot';

interface Values extends Pick<Plot, 'name' | 'kind' | 'showId'> {
  roomWidth: string;
  roomDepth: string;
}

function createSchema(unit: LengthUnit) {
  // A room needs both sides or neither.
  const sideSchema = lazy((_text, {parent: {roomWidth, roomDepth}}) =>
    createLengthSchema({
      unit,
      isOptional: !roomWidth?.trim() && !roomDepth?.trim(),
    }),
  );
  return object({
    name: createNameSchema(),
    roomWidth: sideSchema,
    roomDepth: sideSchema,
  });
}

interface NewPlotSheetProps {
  showId: string | null;
  initialKind?: PlotKind;
  focusesRoomSize?: boolean;
  onClose: () => void;
}

export function NewPlotSheet({
  showId,
  initialKind = 'lighting',
  focusesRoomSize,
  onClose,
}: NewPlotSheetProps) {
  const {formatMessage} = useIntl();
  const {lengthUnit} = useAppSelector(selectSettings);
  const plotCount = useAppSelector(selectListedPlots).length;
  const kindOptions = useKindOptions();
  const showOptions = useShowOptions();
  const openNewPlot = useOpenNewPlot();

  function submitPlot({roomWidth, roomDepth, ...values}: Values) {
    const fields = {...values, name: values.name.trim()};
    const width = parseLength(roomWidth, lengthUnit);
    const height = parseLength(roomDepth, lengthUnit);
    onClose();
    openNewPlot(
      width && height
        ? createRoomPlot(createRectangularRoom({width, height}), fields)
        : createPlot(fields),
    );
  }

  return (
    <FormSheet<Values>
      title={formatMessage(plotMessages.newPlot)}
      submitLabel={formatMessage(commonMessages.create)}
      initialValues={{
        name: formatMessage(plotMessages.defaultName, {number: plotCount + 1}),
        kind: initialKind,
        showId,
        roomWidth: '',
        roomDepth: '',
      }}
      schema={createSchema(lengthUnit)}
      onSubmit={submitPlot}
      onClose={onClose}>
      <FormTextField
        name="name"
        label={formatMessage(commonMessages.name)}
        selectTextOnFocus
      />
      <FormSegmentedField
        name="kind"
        label={formatMessage(plotMessages.kind)}
        options={kindOptions}
      />
      {showOptions.length > 1 && (
        <FormSelectField
          name="showId"
          label={formatMessage(plotMessages.show)}
          hint={formatMessage(plotMessages.showHint)}
          options={showOptions}
        />
      )}
      <FieldRow>
        {(['roomWidth', 'roomDepth'] as const).map(name => (
          <FormTextField
            key={name}
            name={name}
            autoFocus={focusesRoomSize && name === 'roomWidth'}
            label={formatMessage(plotMessages[name])}
            placeholder={formatMessage(plotMessages.optional)}
            {...LENGTH_INPUT_PROPS}
          />
        ))}
      </FieldRow>
      <Text variant="caption" color="textMuted">
        {formatMessage(plotMessages.roomHint)}
      </Text>
    </FormSheet>
  );
}
