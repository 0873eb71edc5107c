import {useState} from 'react';
import {useIntl} from 'react-intl';
import type {ShowContents} from '../../domain/imports/ShowContents';
import {useNavigation} from '../../helpers/navigation';
import {useShowToast} from '../../helpers/toast';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useTask} from '../../helpers/useTask';
import {useAppDispatch} from '../../store/hooks';
import {addImportedShow} from '../../store/imports/addImportedShow';
import {messages} from './messages';

/** addShow stores a show and opens it. isAdded is true while the screen is being replaced. */
export function useAddShow() {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {replaceScreen} = useNavigation();
  const showToast = useShowToast();
  const guardAction = useEntitlementGuard();
  const runner = useTask();
  const [isAdded, setIsAdded] = useState(false);

  async function addShow(contents: ShowContents) {
    const show = await runner.run(task =>
      dispatch(addImportedShow(contents, task)),
    );
    if (show) {
      setIsAdded(true);
      showToast({
        message: formatMessage(messages.added, {
          count: contents.patchEntries.length,
        }),
      });
      await replaceScreen('Show', {showId: show.id});
    }
  }

  return {addShow: guardAction(addShow), isAdded, runner};
}
