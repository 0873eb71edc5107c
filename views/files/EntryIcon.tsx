import {useState} from 'react';
import {Image} from 'react-native';
import {IconTile, iconTileStyles} from '../../components/IconTile';
import {isFileItem, type LibraryEntry} from '../../domain/files/listEntries';
import type {FileItem} from '../../domain/files/records';
import {useServices} from '../../services/useServices';
import {FOLDER_APPEARANCE, getFileAppearance} from './describeEntry';

export function FileIcon({
  kind,
  filePath,
}: Pick<FileItem, 'kind' | 'filePath'>) {
  const {fileStore} = useServices();
  const [failedPath, setFailedPath] = useState<string>();
  if (kind !== 'image' || !filePath || filePath === failedPath) {
    return <IconTile {...getFileAppearance({kind, filePath})} />;
  }
  return (
    <Image
      aria-hidden
      source={{uri: fileStore.getUri(filePath)}}
      // Android otherwise decodes the photo at its full size.
      resizeMethod="resize"
      onError={() => setFailedPath(filePath)}
      style={iconTileStyles.tile}
    />
  );
}

export function EntryIcon({entry}: {entry: LibraryEntry}) {
  return isFileItem(entry) ? (
    <FileIcon kind={entry.kind} filePath={entry.filePath} />
  ) : (
    <IconTile {...FOLDER_APPEARANCE} />
  );
}
