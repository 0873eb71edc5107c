import {useIntl} from 'react-intl';
import {object} from 'yup';
import {MAX_FADE_SECONDS} from '../../domain/console/records';
import {parseDecimal} from '../../domain/text/parseDecimal';
import {commonMessages} from '../../helpers/messages';
import {FormTextField} from '../forms/formFields';
import {FormSheet} from '../forms/FormSheet';
import {createNameSchema, createNumberSchema} from '../forms/schemas';
import {lookMessages} from './messages';

export interface CueFields {
  name: string;
  fadeSeconds: number;
  /** The cue's index in the list. */
  index: number;
}

interface CueSheetProps {
  title: string;
  initialFields: CueFields;
  /** Including this cue. */
  cueCount: number;
  onSubmit: (fields: CueFields) => void;
  /** Also called before onSubmit. */
  onClose: () => void;
}

export function CueSheet({
  title,
  initialFields,
  cueCount,
  onSubmit,
  onClose,
}: CueSheetProps) {
  const {formatMessage} = useIntl();
  return (
    <FormSheet
      title={title}
      initialValues={{
        name: initialFields.name,
        fadeSeconds: String(initialFields.fadeSeconds),
        cueNumber: String(initialFields.index + 1),
      }}
      schema={object({
        name: createNameSchema(),
        fadeSeconds: createNumberSchema({min: 0, max: MAX_FADE_SECONDS}),
        cueNumber: createNumberSchema({min: 1, max: cueCount, isInteger: true}),
      })}
      onSubmit={({name, fadeSeconds, cueNumber}) => {
        onClose();
        onSubmit({
          name: name.trim(),
          fadeSeconds: parseDecimal(fadeSeconds)!,
          index: Number(cueNumber) - 1,
        });
      }}
      onClose={onClose}>
      <FormTextField
        name="name"
        label={formatMessage(commonMessages.name)}
        selectTextOnFocus
      />
      <FormTextField
        name="fadeSeconds"
        label={formatMessage(lookMessages.fadeTime)}
        unit={formatMessage(lookMessages.seconds)}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormTextField
        name="cueNumber"
        label={formatMessage(lookMessages.cueNumber)}
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
