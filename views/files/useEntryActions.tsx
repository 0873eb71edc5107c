import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import ExportOutlined from '@ant-design/icons-svg/es/asn/ExportOutlined';
import FolderOpenOutlined from '@ant-design/icons-svg/es/asn/FolderOpenOutlined';
import StarFilled from '@ant-design/icons-svg/es/asn/StarFilled';
import StarOutlined from '@ant-design/icons-svg/es/asn/StarOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {NameSheet} from '../../components/forms/NameSheet';
import type {Action} from '../../components/sheets/ActionSheet';
import {
  getCommonParentId,
  isFileItem,
  splitEntries,
  type LibraryEntry,
} from '../../domain/files/listEntries';
import {commonMessages} from '../../helpers/messages';
import {useShowToast} from '../../helpers/toast';
import {moveEntries} from '../../store/files/thunks';
import {useAppDispatch} from '../../store/hooks';
import {deleteRecords, updateRecord} from '../../store/records/thunks';
import {getSubject} from './describeEntry';
import {FileItemSheet} from './FileItemSheet';
import {FolderPicker} from './FolderPicker';
import {messages} from './messages';
import {useShareEntries} from './useShareEntries';

/** The actions on one entry or on several. The caller renders actionSheets. */
export function useEntryActions(onEntriesRemoved: () => void) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {shareEntries, shareSheet} = useShareEntries();
  const [editedEntry, setEditedEntry] = useState<LibraryEntry>();
  const [movedEntries, setMovedEntries] = useState<LibraryEntry[]>();

  function reportRemoval(
    kind: 'moved' | 'deleted',
    entries: LibraryEntry[],
    onUndo: () => void,
  ) {
    showToast({
      message: formatMessage(messages[kind], getSubject(entries)),
      onUndo,
    });
    onEntriesRemoved();
  }

  const listGroupActions = (entries: LibraryEntry[]) => [
    {
      icon: FolderOpenOutlined,
      label: formatMessage(messages.move),
      onPress: () => setMovedEntries(entries),
    },
    {
      icon: ExportOutlined,
      label: formatMessage(commonMessages.share),
      onPress: () => shareEntries(entries),
    },
    {
      icon: DeleteOutlined,
      label: formatMessage(commonMessages.delete),
      isDestructive: true,
      onPress: () =>
        reportRemoval(
          'deleted',
          entries,
          dispatch(deleteRecords(splitEntries(entries))),
        ),
    },
  ];

  function listEditActions(entry: LibraryEntry): Action[] {
    const editAction = {
      icon: EditOutlined,
      onPress: () => setEditedEntry(entry),
    };
    if (!isFileItem(entry)) {
      return [{...editAction, label: formatMessage(commonMessages.rename)}];
    }
    return [
      {
        icon: entry.favorite ? StarFilled : StarOutlined,
        label: formatMessage(
          entry.favorite ? messages.removeFavorite : messages.addFavorite,
        ),
        onPress: () =>
          dispatch(
            updateRecord('fileItems', entry.id, {favorite: !entry.favorite}),
          ),
      },
      {
        ...editAction,
        label: formatMessage(
          entry.url ? messages.editLink : messages.editDetails,
        ),
      },
    ];
  }

  const actionSheets = (
    <>
      {editedEntry && (
        <EditSheet
          entry={editedEntry}
          onClose={() => setEditedEntry(undefined)}
        />
      )}
      {movedEntries && (
        <FolderPicker
          title={formatMessage(messages.moveTitle, getSubject(movedEntries))}
          currentFolderId={getCommonParentId(movedEntries)}
          movedFolders={splitEntries(movedEntries).folders}
          onPick={folderId =>
            reportRemoval(
              'moved',
              movedEntries,
              dispatch(moveEntries(splitEntries(movedEntries), folderId)),
            )
          }
          onClose={() => setMovedEntries(undefined)}
        />
      )}
      {shareSheet}
    </>
  );

  return {
    listActions: (entry: LibraryEntry) => [
      ...listEditActions(entry),
      ...listGroupActions([entry]),
    ],
    listGroupActions,
    shareEntries,
    actionSheets,
  };
}

function EditSheet({
  entry,
  onClose,
}: {
  entry: LibraryEntry;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return isFileItem(entry) ? (
    <FileItemSheet
      title={formatMessage(entry.url ? messages.editLink : messages.editFile)}
      item={entry}
      onSubmit={fields => dispatch(updateRecord('fileItems', entry.id, fields))}
      onClose={onClose}
    />
  ) : (
    <NameSheet
      title={formatMessage(messages.renameFolder)}
      initialName={entry.name}
      onSubmit={name => dispatch(updateRecord('folders', entry.id, {name}))}
      onClose={onClose}
    />
  );
}
