import {useIntl} from 'react-intl';
import {NameSheet} from '../../../components/forms/NameSheet';
import {createTab} from '../../../domain/scout/scouts';
import {commonMessages} from '../../../helpers/messages';
import {useAppDispatch} from '../../../store/hooks';
import {updateTabs} from '../../../store/scouts/tabThunks';
import {messages} from './messages';

interface NewTabSheetProps {
  scoutId: string;
  onAdded?: (tabId: string) => void;
  onClose: () => void;
}

export function NewTabSheet({scoutId, onAdded, onClose}: NewTabSheetProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();

  function addTab(name: string) {
    const tab = createTab(name);
    dispatch(updateTabs(scoutId, tabs => [...tabs, tab]));
    onAdded?.(tab.id);
  }

  return (
    <NameSheet
      title={formatMessage(messages.newTab)}
      submitLabel={formatMessage(commonMessages.create)}
      onSubmit={addTab}
      onClose={onClose}
    />
  );
}
