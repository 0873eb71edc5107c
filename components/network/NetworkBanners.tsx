import {useIntl} from 'react-intl';
import {
  MAX_SOURCES_PER_UNIVERSE,
  MAX_TRACKED_COUNT,
} from '../../domain/network/SourceTable';
import type {SocketFailure} from '../../services/network/Transport';
import {Banner} from '../Banner';
import {networkMessages} from './messages';

interface NetworkBannersProps {
  failure: SocketFailure | null;
  isLimitReached?: boolean;
}

/** Reports a socket failure and a reached limit. It renders nothing without either. */
export function NetworkBanners({failure, isLimitReached}: NetworkBannersProps) {
  const {formatMessage} = useIntl();
  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          title={formatMessage(networkMessages[`failure.${failure.kind}`], {
            port: failure.port,
          })}
          message={formatMessage(networkMessages.failureMessage, {
            reason: failure.reason,
          })}
        />
      )}
      {isLimitReached && (
        <Banner
          tone="warning"
          message={formatMessage(networkMessages.limitReached, {
            maxCount: MAX_TRACKED_COUNT,
            maxPerUniverse: MAX_SOURCES_PER_UNIVERSE,
          })}
        />
      )}
    </>
  );
}
