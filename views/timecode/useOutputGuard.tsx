import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {messages} from './messages';
import {useAudioRoute} from './useAudioRoute';

/** Puts the subscription check, and a warning when there is no cable, before startOutput. */
export function useOutputGuard(startOutput: () => void) {
  const {formatMessage} = useIntl();
  const guardAction = useEntitlementGuard();
  const {output} = useAudioRoute();
  const [warnedPort, setWarnedPort] = useState<'builtIn' | 'wireless' | null>(
    null,
  );
  return {
    requestOutput: guardAction(() =>
      output === 'builtIn' || output === 'wireless'
        ? setWarnedPort(output)
        : startOutput(),
    ),
    warningSheet: warnedPort && (
      <ConfirmSheet
        title={formatMessage(messages[`warning.${warnedPort}.title`])}
        message={formatMessage(messages[`warning.${warnedPort}.message`])}
        confirmLabel={formatMessage(messages.playAnyway)}
        onConfirm={startOutput}
        onClose={() => setWarnedPort(null)}
      />
    ),
  };
}
