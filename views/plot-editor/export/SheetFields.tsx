import {useIntl} from 'react-intl';
import {FieldRow} from '../../../components/forms/Field';
import {SelectField} from '../../../components/forms/SelectField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {formatPrintScale} from '../../../domain/plot/sheet/printScale';
import {
  ORIENTATIONS,
  PAPER_SERIES,
  type SheetChoice,
  type SheetRequest,
} from '../../../formats/plot-pdf/sheetOptions';
import {exportMessages} from './messages';

const PAPER_OPTIONS = Object.values(PAPER_SERIES).flatMap(names =>
  names.map(value => ({value, label: value})),
);

interface SheetFieldsProps {
  /** What the user has chosen so far. */
  request: SheetRequest;
  /** The completed request. Undefined while the plot is being measured. */
  sheet: SheetChoice | undefined;
  onChange: (request: SheetRequest) => void;
}

/** A new paper or orientation returns the scale to the largest that fits. */
export function SheetFields({request, sheet, onChange}: SheetFieldsProps) {
  const {formatMessage} = useIntl();
  const {paperName, orientation, denominator} = sheet ?? request;
  const placeholder = formatMessage(exportMessages.automatic);
  return (
    <>
      <FieldRow>
        <SelectField
          label={formatMessage(exportMessages.paper)}
          placeholder={placeholder}
          options={PAPER_OPTIONS}
          value={paperName}
          onChange={value =>
            onChange({paperName: value, orientation: request.orientation})
          }
        />
        <SelectField
          label={formatMessage(exportMessages.scale)}
          placeholder={placeholder}
          options={[
            ...(sheet?.denominators ?? []).map(value => ({
              value,
              label: formatPrintScale(value),
            })),
            {value: null, label: formatMessage(exportMessages.fitToPage)},
          ]}
          value={denominator}
          onChange={value => onChange({...request, denominator: value})}
        />
      </FieldRow>
      <SegmentedControl
        label={formatMessage(exportMessages.orientation)}
        options={ORIENTATIONS.map(value => ({
          value,
          label: formatMessage(exportMessages[value]),
        }))}
        value={orientation}
        onChange={value => onChange({paperName, orientation: value})}
      />
    </>
  );
}
