import {useIntl} from 'react-intl';
import {MissingRecordState} from '../../components/states/MissingRecordState';
import {commonMessages} from '../../helpers/messages';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectRecord} from '../../store/records/selectors';
import {updateRecord} from '../../store/records/thunks';
import {describeContent} from './describeEntry';
import {FileContent} from './FileContent';
import {messages} from './messages';
import {useShareEntries} from './useShareEntries';

export function FileViewer({fileItemId}: ScreenProps['FileViewer']) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const item = useAppSelector(state =>
    selectRecord(state, 'fileItems', fileItemId),
  );
  const {shareEntries, shareSheet} = useShareEntries();

  useTopBar({
    title: item?.name ?? formatMessage(messages.title),
    subtitle: item && describeContent(item),
    rightButtons: item && [
      {
        icon: item.favorite ? 'favoriteFilled' : 'favorite',
        label: formatMessage(
          item.favorite ? messages.removeFavorite : messages.addFavorite,
        ),
        onPress: () =>
          dispatch(
            updateRecord('fileItems', item.id, {favorite: !item.favorite}),
          ),
      },
      {
        icon: 'export',
        label: formatMessage(commonMessages.share),
        onPress: () => shareEntries([item]),
      },
    ],
  });

  if (!item?.filePath) {
    return <MissingRecordState />;
  }
  return (
    <>
      <FileContent item={item} path={item.filePath} />
      {shareSheet}
    </>
  );
}
