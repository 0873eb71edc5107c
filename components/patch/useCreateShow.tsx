import {useState} from 'react';
import {useIntl} from 'react-intl';
import {createShow} from '../../domain/patch/records';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useAppDispatch} from '../../store/hooks';
import {saveRecords} from '../../store/records/thunks';
import {settingsChanged} from '../../store/settings';
import {NameSheet} from '../forms/NameSheet';
import {patchMessages} from './messages';

/** Asks for a name, then opens the new show as the current one. Render sheet. */
export function useCreateShow() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const guardAction = useEntitlementGuard();
  const [isNaming, setIsNaming] = useState(false);

  function saveShow(name: string) {
    const show = createShow({name});
    dispatch(saveRecords({shows: [show]}));
    dispatch(settingsChanged({currentShowId: show.id}));
    openScreen('Show', {showId: show.id});
  }

  return {
    startCreating: guardAction(() => setIsNaming(true)),
    sheet: isNaming && (
      <NameSheet
        title={formatMessage(patchMessages.newShow)}
        submitLabel={formatMessage(commonMessages.create)}
        onSubmit={saveShow}
        onClose={() => setIsNaming(false)}
      />
    ),
  };
}
