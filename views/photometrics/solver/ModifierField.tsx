import {useIntl} from 'react-intl';
import {PickerField} from '../../../components/forms/SelectField';
import {formatStopLoss} from '../../../components/gels/gelText';
import {messages} from '../messages';
import {useModifiers} from '../useModifiers';

export function ModifierField({onPress}: {onPress: () => void}) {
  const {formatMessage} = useIntl();
  const {gels, dimmer, transmission} = useModifiers();
  const hasLoss =
    transmission !== null && (gels.length > 0 || transmission < 1);
  return (
    <PickerField
      label={formatMessage(messages.stack)}
      placeholder={formatMessage(messages.noModifiers)}
      text={
        hasLoss
          ? formatMessage(messages.modifierSummary, {
              count: gels.length,
              level: dimmer.value,
              loss: formatStopLoss(transmission),
            })
          : undefined
      }
      error={dimmer.error && formatMessage(messages.dimmerInvalid)}
      onPress={onPress}
    />
  );
}
