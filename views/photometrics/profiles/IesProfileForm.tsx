import {useIntl} from 'react-intl';
import {object} from 'yup';
import {Banner} from '../../../components/Banner';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {createNameSchema} from '../../../components/forms/schemas';
import type {PhotometricProfile} from '../../../domain/photometrics/records';
import {createRecordFields} from '../../../domain/records/StoredRecord';
import type {IesAnalysis} from '../../../formats/ies/analyzeIes';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useShowToast} from '../../../helpers/toast';
import {profileChosen} from '../../../store/calculators/slice';
import {useAppDispatch} from '../../../store/hooks';
import {saveRecords} from '../../../store/records/thunks';
import {messages} from '../messages';
import {DistributionChart} from './DistributionChart';
import {OutputProperties} from './OutputProperties';

const schema = object({name: createNameSchema()});

export function IesProfileForm({
  analysis,
  fileName,
}: {
  analysis: IesAnalysis;
  fileName: string;
}) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {output, detail} = analysis;
  const initialValues = {
    name: analysis.name || fileName.replace(/\.ies$/i, ''),
    detail,
  };

  function saveProfile(values: typeof initialValues) {
    const name = values.name.trim();
    const profile: PhotometricProfile = {
      ...createRecordFields(),
      name,
      detail: values.detail.trim(),
      origin: 'ies',
      output,
    };
    const onUndo = dispatch(saveRecords({photometricProfiles: [profile]}));
    dispatch(profileChosen(profile.id));
    showToast({message: formatMessage(messages.iesAdded, {name}), onUndo});
    return closeScreen();
  }

  return (
    <FormScreen
      title={formatMessage(messages.iesTitle)}
      submitLabel={formatMessage(messages.addProfile)}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveProfile}>
      <FormTextField name="name" label={formatMessage(commonMessages.name)} />
      <FormTextField
        name="detail"
        label={formatMessage(messages.setup)}
        placeholder={formatMessage(messages.setupPlaceholder)}
      />
      {output.isPeakOffAxis && (
        <Banner tone="warning" message={formatMessage(messages.offAxis)} />
      )}
      <OutputProperties output={output} />
      <DistributionChart analysis={analysis} />
    </FormScreen>
  );
}
