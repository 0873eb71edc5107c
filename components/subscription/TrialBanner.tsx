import {useIntl} from 'react-intl';
import {defineScopedMessages} from '../../helpers/intl';
import {useNavigation} from '../../helpers/navigation';
import {useEntitlementSummary} from '../../helpers/useEntitlementSummary';
import {Banner} from '../Banner';

const NOTICE_DAY_COUNT = 3;

const messages = defineScopedMessages('trialBanner', {
  text: 'Creating and live output lock on {time, date, medium} at {time, time, short}.',
  seePlans: 'See plans',
});

/** Renders only in the last NOTICE_DAY_COUNT days of the trial. A venue can have no connection to the store. */
export function TrialBanner() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {status, label, trialDaysLeft, trialEndsAt} = useEntitlementSummary();
  if (status !== 'trial' || trialDaysLeft > NOTICE_DAY_COUNT) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={label}
      message={formatMessage(messages.text, {time: trialEndsAt})}
      action={{
        label: formatMessage(messages.seePlans),
        onPress: () => openScreen('Paywall'),
      }}
    />
  );
}
