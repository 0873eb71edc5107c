import {useIntl} from 'react-intl';
import {countTrialDaysLeft} from '../domain/subscription/Entitlement';
import {useServices} from '../services/useServices';
import {useAppSelector} from '../store/hooks';
import {selectEntitlement} from '../store/subscription/slice';
import {defineScopedMessages} from './intl';
import {useObservable} from './useObservable';

const messages = defineScopedMessages('entitlement', {
  trial:
    'Free trial, {dayCount, plural, =0 {ends today} one {# day left} other {# days left}}',
  active: 'Subscribed',
  expired: 'Trial or subscription ended',
});

export function useEntitlementSummary() {
  const {formatMessage} = useIntl();
  const {clock, lifecycle} = useServices();
  // The day count changes while the app is in the background.
  useObservable(lifecycle.isForeground);
  const entitlement = useAppSelector(selectEntitlement);
  const trialDaysLeft = countTrialDaysLeft(entitlement, clock.getTimeMs());
  return {
    ...entitlement,
    trialDaysLeft,
    label: formatMessage(messages[entitlement.status], {
      dayCount: trialDaysLeft,
    }),
  };
}
