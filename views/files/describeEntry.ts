import AimOutlined from '@ant-design/icons-svg/es/asn/AimOutlined';
import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import FileExcelOutlined from '@ant-design/icons-svg/es/asn/FileExcelOutlined';
import FileImageOutlined from '@ant-design/icons-svg/es/asn/FileImageOutlined';
import FileOutlined from '@ant-design/icons-svg/es/asn/FileOutlined';
import FilePdfOutlined from '@ant-design/icons-svg/es/asn/FilePdfOutlined';
import FileZipOutlined from '@ant-design/icons-svg/es/asn/FileZipOutlined';
import FolderFilled from '@ant-design/icons-svg/es/asn/FolderFilled';
import LinkOutlined from '@ant-design/icons-svg/es/asn/LinkOutlined';
import ProfileOutlined from '@ant-design/icons-svg/es/asn/ProfileOutlined';
import compact from 'lodash-es/compact';
import type {IconDefinition} from '../../components/icons/iconShape';
import type {FolderTree} from '../../domain/files/FolderTree';
import {
  getParentId,
  isFileItem,
  type LibraryEntry,
} from '../../domain/files/listEntries';
import {getExtension} from '../../domain/files/paths';
import type {FileItem, FileKind, Folder} from '../../domain/files/records';
import {getUrlHost} from '../../domain/files/webUrls';
import {formatByteSize} from '../../helpers/formatByteSize';
import {intl} from '../../helpers/intl';
import type {ColorName} from '../../helpers/tokens';
import {messages} from './messages';

interface Appearance {
  icon: IconDefinition;
  color: ColorName;
}

export const FOLDER_APPEARANCE: Appearance = {
  icon: FolderFilled,
  color: 'accent',
};

const KIND_APPEARANCES: Record<FileKind, Appearance> = {
  link: {icon: LinkOutlined, color: 'data'},
  pdf: {icon: FilePdfOutlined, color: 'danger'},
  image: {icon: FileImageOutlined, color: 'data'},
  other: {icon: FileOutlined, color: 'textMuted'},
};

/** By extension. The import itself identifies a file by its content. */
const IMPORTABLE_ICONS = new Map([
  ['csv', FileExcelOutlined],
  ['gdtf', BulbOutlined],
  ['ies', AimOutlined],
  ['mvr', ProfileOutlined],
  ['stbundle', FileZipOutlined],
  ['stshow', ProfileOutlined],
]);

export function getFileAppearance({
  kind,
  filePath,
}: Pick<FileItem, 'kind' | 'filePath'>): Appearance {
  const icon =
    kind === 'other' && IMPORTABLE_ICONS.get(getExtension(filePath ?? ''));
  return icon ? {icon, color: 'success'} : KIND_APPEARANCES[kind];
}

export function formatFolderPath(path: readonly Folder[]): string {
  return (
    path.map(({name}) => name).join(' / ') || intl.formatMessage(messages.title)
  );
}

export function describeContent({category, url, sizeBytes}: FileItem): string {
  return compact([
    category,
    url ? getUrlHost(url) : formatByteSize(sizeBytes),
  ]).join(' · ');
}

/** Returns a row's subtitle. It names the location of an entry that lies deeper than shownFolderId. */
export function describeEntry(
  tree: FolderTree,
  entry: LibraryEntry,
  shownFolderId: string | null,
): string {
  const parentId = getParentId(entry);
  const parent = parentId !== shownFolderId && tree.get(parentId);
  const location =
    parent &&
    intl.formatMessage(messages.location, {
      path: formatFolderPath(parent.path),
    });
  if (isFileItem(entry)) {
    const date =
      !entry.url &&
      intl.formatDate(entry.createdAt, {day: 'numeric', month: 'short'});
    return compact([describeContent(entry), location || date]).join(' · ');
  }
  const {folders = [], fileItems = []} = tree.get(entry.id) ?? {};
  const count = folders.length + fileItems.length;
  return compact([
    intl.formatMessage(messages.itemCount, {count}),
    location,
  ]).join(' · ');
}

/** The values of a message that names one entry, or counts several. */
export function getSubject(entries: readonly {name: string}[]) {
  return {count: entries.length, name: entries[0]?.name};
}
