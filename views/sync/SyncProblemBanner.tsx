import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {useSyncSummary} from '../../helpers/useSyncSummary';
import {useServices} from '../../services/useServices';
import {messages} from './messages';

export function SyncProblemBanner({onSignIn}: {onSignIn: () => void}) {
  const {formatMessage} = useIntl();
  const {provider} = useServices().syncStore;
  const {problem, problemLabel, providerName} = useSyncSummary();
  if (!problem || !problemLabel) {
    return null;
  }
  const key =
    problem.kind === 'signedOut'
      ? (`signedOut.${provider}` as const)
      : problem.kind;
  return (
    <Banner
      tone={problem.kind === 'incomplete' ? 'data' : 'warning'}
      title={problemLabel}
      message={formatMessage(messages[key], {
        provider: providerName,
        detail: problem.detail,
      })}
      action={
        key === 'signedOut.googleDrive'
          ? {label: formatMessage(messages.signIn), onPress: onSignIn}
          : undefined
      }
    />
  );
}
