import {useIntl} from 'react-intl';
import {FieldRow} from '../../../components/forms/Field';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Section} from '../../../components/Section';
import type {PhotometricProfile} from '../../../domain/photometrics/records';
import {createRecordFields} from '../../../domain/records/StoredRecord';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import type {ScreenProps} from '../../../services/screens';
import {profileChosen} from '../../../store/calculators/slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {saveRecords} from '../../../store/records/thunks';
import {messages} from '../messages';
import {useUnits} from '../useUnits';
import {
  createMeterSchema,
  createMeterValues,
  parseMeterOutput,
  type MeterValues,
} from './meterProfileValues';
import {ReadingFields} from './ReadingFields';

export function MeterProfileForm({profileId}: ScreenProps['MeterProfileForm']) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const units = useUnits();
  const storedProfile = useAppSelector(state =>
    selectRecord(state, 'photometricProfiles', profileId),
  );

  function saveProfile(values: MeterValues) {
    const profile: PhotometricProfile = {
      ...(storedProfile ?? createRecordFields()),
      name: values.name.trim(),
      detail: values.detail.trim(),
      origin: 'meter',
      output: parseMeterOutput(values, units),
    };
    dispatch(saveRecords({photometricProfiles: [profile]}));
    if (!storedProfile) {
      dispatch(profileChosen(profile.id));
    }
    return closeScreen();
  }

  return (
    <FormScreen
      title={formatMessage(messages.newReadings)}
      initialValues={createMeterValues(storedProfile, units)}
      schema={createMeterSchema(units)}
      onSubmit={saveProfile}>
      <FormTextField name="name" label={formatMessage(commonMessages.name)} />
      <FormTextField
        name="detail"
        label={formatMessage(messages.setup)}
        placeholder={formatMessage(messages.setupPlaceholder)}
      />
      <ReadingFields />
      <Section title={formatMessage(messages.optionalFigures)}>
        <FieldRow>
          <FormTextField
            name="beamAngle"
            label={formatMessage(messages.beamAngle)}
            unit="°"
            inputMode="decimal"
          />
          <FormTextField
            name="fieldAngle"
            label={formatMessage(messages.fieldAngle)}
            unit="°"
            inputMode="decimal"
          />
        </FieldRow>
        <FormTextField
          name="kelvin"
          label={formatMessage(messages.colorTemperature)}
          unit="K"
          inputMode="decimal"
        />
      </Section>
    </FormScreen>
  );
}
