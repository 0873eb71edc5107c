import {useIntl} from 'react-intl';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {selectFolderTree} from '../../store/files/selectors';
import {useAppSelector} from '../../store/hooks';
import {FolderBrowser} from './FolderBrowser';
import {messages} from './messages';

export function Files({folderId}: ScreenProps['Files']) {
  const tree = useAppSelector(selectFolderTree);
  const node = tree.get(folderId ?? null);
  return node ? <FolderBrowser tree={tree} node={node} /> : <MissingFolder />;
}

function MissingFolder() {
  const {formatMessage} = useIntl();
  useTopBar({title: formatMessage(messages.title)});
  return <MissingRecordState />;
}
