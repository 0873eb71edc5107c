import {useIntl} from 'react-intl';
import {getErrorMessage} from '../domain/text/getErrorMessage';
import {useServices} from '../services/useServices';
import {commonMessages} from './messages';
import {useShowToast} from './toast';

export function useOpenUrl() {
  const {links} = useServices();
  const {formatMessage} = useIntl();
  const showToast = useShowToast();

  return async function openUrl(url: string) {
    try {
      await links.openUrl(url);
    } catch (error) {
      showToast({
        message: formatMessage(commonMessages.linkFailed, {
          url,
          reason: getErrorMessage(error),
        }),
        isError: true,
      });
    }
  };
}
