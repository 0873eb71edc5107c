import {useState, useSyncExternalStore} from 'react';
import {useIntl} from 'react-intl';
import type {Output} from '../../domain/console/output/Output';
import {useNavigation} from '../../helpers/navigation';
import {useShowToast} from '../../helpers/toast';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useAppSelector} from '../../store/hooks';
import {selectIsLocked} from '../../store/subscription/slice';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {messages} from './messages';

export function useIsOutputOn({status}: Output): boolean {
  return useSyncExternalStore(
    status.subscribe,
    () => status.getValue().phase !== 'off',
  );
}

/** Pass onBack to useTopBar, and render leaveSheet. */
export function useLeaveGuard(output: Output) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  return {
    onBack: useIsOutputOn(output) ? () => setIsAsking(true) : undefined,
    leaveSheet: isAsking && (
      <ConfirmSheet
        isDestructive
        title={formatMessage(messages.leaveTitle)}
        message={formatMessage(messages.leaveMessage)}
        confirmLabel={formatMessage(messages.leave)}
        onConfirm={() => {
          output.stop();
          closeScreen();
        }}
        onClose={() => setIsAsking(false)}
      />
    ),
  };
}

/** The entitlement guard for a live screen. Opening the paywall would stop the output, so it explains instead. */
export function useRecordingGuard(output: Output) {
  const {formatMessage} = useIntl();
  const showToast = useShowToast();
  const guardEntitlement = useEntitlementGuard();
  const isLocked = useAppSelector(selectIsLocked);
  const isOn = useIsOutputOn(output);
  return (action: () => void) =>
    isLocked && isOn
      ? () => showToast({message: formatMessage(messages.lockedWhileLive)})
      : guardEntitlement(action);
}

/** Wraps an export. A preview or Android's share sheet would leave the screen and stop the output. */
export function useExportGuard(output: Output) {
  const {formatMessage} = useIntl();
  const showToast = useShowToast();
  const isOn = useIsOutputOn(output);
  return (action: () => void) =>
    isOn
      ? () => showToast({message: formatMessage(messages.stopFirst)})
      : action;
}
