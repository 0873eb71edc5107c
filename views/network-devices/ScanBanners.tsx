import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {NetworkBanners} from '../../components/network/NetworkBanners';
import type {Scan} from '../../domain/network/survey/startScan';
import {messages} from './messages';

export function ScanBanners({
  scan: {failure, isLimitReached, pollError},
}: {
  scan: Scan;
}) {
  const {formatMessage} = useIntl();
  return (
    <>
      <NetworkBanners failure={failure} isLimitReached={isLimitReached} />
      {pollError !== null && !failure && (
        <Banner
          tone="warning"
          title={formatMessage(messages.pollFailedTitle)}
          message={formatMessage(messages.pollFailed, {reason: pollError})}
        />
      )}
    </>
  );
}
