import {useField} from 'formik';
import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {FormTextField} from '../../components/forms/formFields';
import {FormSheet} from '../../components/forms/FormSheet';
import {createNameSchema} from '../../components/forms/schemas';
import {
  formatIsoDate,
  formatShortDate,
  parseDate,
} from '../../domain/scout/dates';
import type {Scout} from '../../domain/scout/records';
import {commonMessages} from '../../helpers/messages';
import {useServices} from '../../services/useServices';
import {DateField} from './DateField';
import {messages} from './messages';

const MAX_LOCATION_LENGTH = 300;

export type ScoutDetails = Pick<Scout, 'title' | 'location' | 'date'>;

interface ScoutDetailsSheetProps {
  /** Absent for a new scout. */
  scout?: Scout;
  onSubmit: (details: ScoutDetails) => void;
  /** Also called before onSubmit. */
  onClose: () => void;
}

export function ScoutDetailsSheet({
  scout,
  onSubmit,
  onClose,
}: ScoutDetailsSheetProps) {
  const {formatMessage} = useIntl();
  const timeMs = useServices().clock.getTimeMs();
  return (
    <FormSheet
      title={formatMessage(scout ? messages.details : messages.newScout)}
      submitLabel={formatMessage(
        scout ? commonMessages.save : commonMessages.create,
      )}
      initialValues={{
        title: scout?.title ?? '',
        location: scout?.location ?? '',
        date: formatShortDate(scout?.date ?? formatIsoDate(timeMs)),
      }}
      schema={object({
        title: createNameSchema(),
        date: string().test((text = '') => parseDate(text, timeMs) !== null),
      })}
      onSubmit={({title, location, date}) => {
        onClose();
        onSubmit({
          title: title.trim(),
          location: location.trim(),
          date: parseDate(date, timeMs)!,
        });
      }}
      onClose={onClose}>
      <FormTextField
        name="title"
        label={formatMessage(messages.titleField)}
        placeholder={formatMessage(messages.titlePlaceholder)}
        autoCapitalize="words"
        autoFocus={!scout}
      />
      <FormTextField
        name="location"
        label={formatMessage(messages.location)}
        placeholder={formatMessage(messages.locationPlaceholder)}
        autoCapitalize="words"
        maxLength={MAX_LOCATION_LENGTH}
      />
      <FormDateField />
    </FormSheet>
  );
}

function FormDateField() {
  const [{value}, , {setValue}] = useField<string>('date');
  return <DateField text={value} onChangeText={setValue} />;
}
