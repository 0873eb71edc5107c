import {FormikProvider, type FormikValues} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {spacing} from '../../helpers/tokens';
import {useTopBar} from '../../helpers/useTopBar';
import {BottomBar} from '../BottomBar';
import {Button} from '../Button';
import {ScrollContent} from '../ScrollContent';
import {Text} from '../Text';
import {DiscardSheet} from './DiscardSheet';
import {messages} from './messages';
import {useForm, type FormProps} from './useForm';

/** The whole of a modal form screen: top bar, scrolling fields, Cancel and Save. */
export function FormScreen<Values extends FormikValues>(
  props: FormProps<Values> & {isFullWidth?: boolean},
) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const form = useForm(props);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const cancelForm = () =>
    form.dirty ? setIsConfirmingDiscard(true) : closeScreen();

  useTopBar({
    title: props.title,
    leftButton: {
      icon: 'close',
      label: formatMessage(messages.closeForm),
      onPress: cancelForm,
    },
    onBack: cancelForm,
  });

  return (
    <FormikProvider value={form}>
      <ScrollContent isFullWidth={props.isFullWidth}>
        {props.children}
      </ScrollContent>
      {form.submitCount > 0 && !form.isValid && (
        <Text variant="caption" color="danger" style={styles.summary}>
          {formatMessage(messages.fixErrors)}
        </Text>
      )}
      <BottomBar>
        <Button
          label={formatMessage(commonMessages.cancel)}
          onPress={cancelForm}
        />
        <Button
          variant="primary"
          label={props.submitLabel ?? formatMessage(commonMessages.save)}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </BottomBar>
      {isConfirmingDiscard && (
        <DiscardSheet
          onDiscard={closeScreen}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  summary: {padding: spacing.sm, textAlign: 'center'},
});
