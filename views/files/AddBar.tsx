import FileZipOutlined from '@ant-design/icons-svg/es/asn/FileZipOutlined';
import FolderAddOutlined from '@ant-design/icons-svg/es/asn/FolderAddOutlined';
import ImportOutlined from '@ant-design/icons-svg/es/asn/ImportOutlined';
import LinkOutlined from '@ant-design/icons-svg/es/asn/LinkOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ActionSheet} from '../../components/sheets/ActionSheet';
import {createFileItem} from '../../domain/files/records';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useImportFile, usePickFiles} from '../../helpers/usePickFiles';
import {useAppDispatch} from '../../store/hooks';
import {saveRecords} from '../../store/records/thunks';
import {FileItemSheet} from './FileItemSheet';
import {messages} from './messages';
import {NewFolderSheet} from './NewFolderSheet';
import {useSaveFiles} from './useSaveFiles';

interface AddBarProps {
  folderId: string | null;
  folderName: string;
  /** Called after something was added. */
  onAdded: () => void;
}

export function AddBar({folderId, folderName, onAdded}: AddBarProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const guardAction = useEntitlementGuard();
  const pickFiles = usePickFiles();
  const importFile = useImportFile();
  const {saveFiles, saveSheet} = useSaveFiles();
  const [sheet, setSheet] = useState<'menu' | 'link' | 'folder'>();
  const closeSheet = () => setSheet(undefined);

  async function addFiles() {
    const files = await pickFiles({allowMultiple: true});
    if (files.length > 0 && (await saveFiles(files, {folderId}))) {
      onAdded();
    }
  }

  return (
    <>
      <BottomBar>
        <Button
          icon={FolderAddOutlined}
          label={formatMessage(messages.newFolder)}
          onPress={guardAction(() => setSheet('folder'))}
        />
        <Button
          variant="primary"
          icon={PlusOutlined}
          label={formatMessage(messages.add)}
          onPress={guardAction(() => setSheet('menu'))}
        />
      </BottomBar>
      {sheet === 'menu' && (
        <ActionSheet
          title={formatMessage(messages.addTo, {name: folderName})}
          onClose={closeSheet}
          actions={[
            {
              icon: ImportOutlined,
              label: formatMessage(messages.importFiles),
              description: formatMessage(messages.importFilesHint),
              onPress: addFiles,
            },
            {
              icon: LinkOutlined,
              label: formatMessage(messages.addLink),
              description: formatMessage(messages.addLinkHint),
              onPress: () => setSheet('link'),
            },
            {
              icon: FileZipOutlined,
              label: formatMessage(messages.openBundle),
              description: formatMessage(messages.openBundleHint),
              onPress: importFile,
            },
          ]}
        />
      )}
      {sheet === 'link' && (
        <FileItemSheet
          title={formatMessage(messages.addLink)}
          onClose={closeSheet}
          onSubmit={fields => {
            dispatch(
              saveRecords({
                fileItems: [
                  createFileItem({...fields, kind: 'link', folderId}),
                ],
              }),
            );
            onAdded();
          }}
        />
      )}
      {sheet === 'folder' && (
        <NewFolderSheet
          parentId={folderId}
          onCreated={onAdded}
          onClose={closeSheet}
        />
      )}
      {saveSheet}
    </>
  );
}
