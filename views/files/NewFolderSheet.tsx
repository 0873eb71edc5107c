import {useIntl} from 'react-intl';
import {NameSheet} from '../../components/forms/NameSheet';
import {createFolder} from '../../domain/files/records';
import {commonMessages} from '../../helpers/messages';
import {useAppDispatch} from '../../store/hooks';
import {saveRecords} from '../../store/records/thunks';
import {messages} from './messages';

interface NewFolderSheetProps {
  parentId: string | null;
  onCreated: (folderId: string) => void;
  /** Also called before onCreated. */
  onClose: () => void;
}

export function NewFolderSheet({
  parentId,
  onCreated,
  onClose,
}: NewFolderSheetProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();

  function addFolder(name: string) {
    const folder = createFolder({name, parentId});
    dispatch(saveRecords({folders: [folder]}));
    onCreated(folder.id);
  }

  return (
    <NameSheet
      title={formatMessage(messages.newFolder)}
      submitLabel={formatMessage(commonMessages.create)}
      onSubmit={addFolder}
      onClose={onClose}
    />
  );
}
