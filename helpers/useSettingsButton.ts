import {useIntl} from 'react-intl';
import {commonMessages} from './messages';
import {useNavigation} from './navigation';
import type {TopBarAction} from './useTopBar';

/** The last top bar button of every tab. */
export function useSettingsButton(): TopBarAction {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return {
    icon: 'settings',
    label: formatMessage(commonMessages.settings),
    onPress: () => openScreen('Settings'),
  };
}
