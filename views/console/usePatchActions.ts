import {useIntl} from 'react-intl';
import type {ButtonProps} from '../../components/Button';
import {useIsOutputOn} from '../../components/output/outputGuards';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';
import type {Workspace} from './useWorkspace';

/** Returns the button that leads from an empty pane to the patch. There is none while leaving would stop the output. */
export function usePatchActions({live, show}: Workspace): ButtonProps[] {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const action = show
    ? {
        label: formatMessage(messages.openPatch),
        onPress: () => openScreen('Show', {showId: show.id}),
      }
    : {
        label: formatMessage(messages.openShows),
        onPress: () => openScreen('Shows'),
      };
  return useIsOutputOn(live.output) ? [] : [action];
}
