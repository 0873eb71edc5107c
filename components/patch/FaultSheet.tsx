import {useFormikContext} from 'formik';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {
  getFixtureTitle,
  type PatchFixture,
} from '../../domain/patch/PatchFixture';
import {spacing} from '../../helpers/tokens';
import {Chip} from '../Chip';
import {FormTextField} from '../forms/formFields';
import {FormSheet} from '../forms/FormSheet';
import {patchMessages} from './messages';

const MAX_NOTE_LENGTH = 500;
const COMMON_FAULTS = [
  'noLight',
  'noData',
  'wrongAddress',
  'wrongMode',
  'flickers',
] as const;

interface FaultSheetProps {
  fixture: PatchFixture;
  onSubmit: (note: string) => void;
  /** Also called before onSubmit. */
  onClose: () => void;
}

export function FaultSheet({fixture, onSubmit, onClose}: FaultSheetProps) {
  const {formatMessage} = useIntl();
  return (
    <FormSheet
      title={formatMessage(patchMessages.faultTitle, {
        name: getFixtureTitle(fixture),
      })}
      initialValues={{note: fixture.entry.fixtureCheckNote}}
      schema={object()}
      onSubmit={({note}) => {
        onClose();
        onSubmit(note.trim());
      }}
      onClose={onClose}>
      <CommonFaults />
      <FormTextField
        name="note"
        label={formatMessage(patchMessages.faultNote)}
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
}

/** Each chip adds its words to the note, for hands in gloves. */
function CommonFaults() {
  const {formatMessage} = useIntl();
  const {values, setFieldValue} = useFormikContext<{note: string}>();
  const appendText = (text: string) =>
    setFieldValue(
      'note',
      [values.note.trim(), text].filter(Boolean).join('. '),
    );
  return (
    <View style={styles.chips}>
      {COMMON_FAULTS.map(name => formatMessage(patchMessages[name])).map(
        text => (
          <Chip key={text} label={text} onPress={() => appendText(text)} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
