import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import type {ButtonProps} from '../../components/Button';
import {PanZoomImage} from '../../components/media/PanZoomImage';
import {PdfView} from '../../components/pdf/PdfView';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {StateView} from '../../components/states/StateView';
import {getSharedFileName} from '../../domain/files/fileKinds';
import type {FileItem} from '../../domain/files/records';
import type {Task} from '../../domain/tasks/Task';
import {identifyFile} from '../../formats/identifyFile';
import {describeImportError} from '../../helpers/describeImportError';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useLoadedValue} from '../../helpers/useLoadedValue';
import {useServices} from '../../services/useServices';
import {getFileAppearance} from './describeEntry';
import {messages} from './messages';
import {useShareEntries} from './useShareEntries';

interface FileContentProps {
  item: FileItem;
  path: string;
}

export function FileContent({item, path}: FileContentProps) {
  switch (item.kind) {
    case 'pdf':
      return <PdfView path={path} />;
    case 'image':
      return <ImageContent item={item} path={path} />;
    default:
      return <OtherContent item={item} path={path} />;
  }
}

function ImageContent({item, path}: FileContentProps) {
  const {formatMessage} = useIntl();
  const {fileStore} = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <ErrorState
      title={formatMessage(messages.imageFailedTitle)}
      message={formatMessage(messages.imageFailedMessage)}
    />
  ) : (
    <PanZoomImage
      uri={fileStore.getUri(path)}
      label={item.name}
      onError={() => setHasFailed(true)}
    />
  );
}

/** Offers the import of a file that the app can read, and sharing for any file. */
function OtherContent({item, path}: FileContentProps) {
  const {formatMessage} = useIntl();
  const {fileStore} = useServices();
  const {openScreen} = useNavigation();
  const {shareEntries, shareSheet} = useShareEntries();
  const name = getSharedFileName(item);
  const {value: format, state} = useLoadedValue(
    useCallback(
      (task: Task) => identifyFile(fileStore, {path, name}, task),
      [fileStore, name, path],
    ),
  );
  if (format === undefined && state.kind !== 'failed') {
    return <LoadingState />;
  }

  const isImportable = format !== undefined && format.kind !== 'other';
  const importAction: ButtonProps = {
    variant: 'primary',
    label: formatMessage(commonMessages.import),
    onPress: () => openScreen('Import', {file: {path, name}}),
  };
  const shareAction = {
    label: formatMessage(messages.openElsewhere),
    onPress: () => shareEntries([item]),
  };
  const {icon, color} = getFileAppearance(item);
  return (
    <StateView
      icon={icon}
      iconColor={color}
      title={item.name}
      message={
        state.kind === 'failed'
          ? describeImportError(state.error)
          : formatMessage(
              isImportable ? messages.importMessage : messages.noPreviewMessage,
            )
      }
      actions={isImportable ? [importAction, shareAction] : [shareAction]}>
      {shareSheet}
    </StateView>
  );
}
