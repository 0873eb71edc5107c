import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {PickerField} from '../../components/forms/SelectField';
import {Row} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {formatByteSize} from '../../helpers/formatByteSize';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useLoadedValue} from '../../helpers/useLoadedValue';
import {useTopBar} from '../../helpers/useTopBar';
import type {NamedFile} from '../../services/FileStore';
import type {ScreenProps} from '../../services/screens';
import {useServices} from '../../services/useServices';
import {inspectFile} from '../../store/files/saveToFiles';
import {selectFolderTree} from '../../store/files/selectors';
import {useAppSelector} from '../../store/hooks';
import {CategoryField} from './CategoryField';
import {formatFolderPath} from './describeEntry';
import {FileIcon} from './EntryIcon';
import {FolderPicker} from './FolderPicker';
import {messages} from './messages';
import {useSaveFiles} from './useSaveFiles';

export function FileImport({file, moreFiles = []}: ScreenProps['FileImport']) {
  const {formatMessage} = useIntl();
  const {closeScreen, replaceScreen} = useNavigation();
  const guardAction = useEntitlementGuard();
  const tree = useAppSelector(selectFolderTree);
  const {saveFiles, saveSheet} = useSaveFiles();
  const [pickedFolderId, setPickedFolderId] = useState<string | null>(null);
  const [category, setCategory] = useState('');
  const [isPickingFolder, setIsPickingFolder] = useState(false);
  const files = [file, ...moreFiles];
  const folderId = tree.has(pickedFolderId) ? pickedFolderId : null;
  useTopBar({title: formatMessage(messages.saveToFiles)});

  async function saveAndShow() {
    if (await saveFiles(files, {folderId, category: category.trim()})) {
      await replaceScreen('Files', {folderId: folderId ?? undefined});
    }
  }

  return (
    <>
      <ScrollContent>
        <RowGroup>
          {files.map(({path, name}) => (
            <IncomingFileRow key={path} path={path} name={name} />
          ))}
        </RowGroup>
        <PickerField
          label={formatMessage(messages.folder)}
          text={formatFolderPath(tree.get(folderId)!.path)}
          onPress={() => setIsPickingFolder(true)}
        />
        <CategoryField value={category} onChange={setCategory} />
      </ScrollContent>
      <BottomBar>
        <Button
          label={formatMessage(commonMessages.cancel)}
          onPress={closeScreen}
        />
        <Button
          variant="primary"
          label={formatMessage(commonMessages.save)}
          onPress={guardAction(saveAndShow)}
        />
      </BottomBar>
      {isPickingFolder && (
        <FolderPicker
          title={formatMessage(messages.folder)}
          currentFolderId={folderId}
          onPick={setPickedFolderId}
          onClose={() => setIsPickingFolder(false)}
        />
      )}
      {saveSheet}
    </>
  );
}

function IncomingFileRow({path, name}: NamedFile) {
  const {fileStore} = useServices();
  const {openScreen} = useNavigation();
  const {value, state} = useLoadedValue(
    useCallback(() => inspectFile(fileStore, path), [fileStore, path]),
  );
  const isPdf = value?.kind === 'pdf';
  return (
    <Row
      title={name}
      subtitle={
        state.kind === 'failed'
          ? getErrorMessage(state.error)
          : value && formatByteSize(value.sizeBytes)
      }
      leading={<FileIcon kind={value?.kind ?? 'other'} filePath={path} />}
      hasChevron={isPdf}
      onPress={
        isPdf ? () => openScreen('PdfPreview', {file: {path, name}}) : undefined
      }
    />
  );
}
