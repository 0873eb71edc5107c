import FilterOutlined from '@ant-design/icons-svg/es/asn/FilterOutlined';
import FolderOpenOutlined from '@ant-design/icons-svg/es/asn/FolderOpenOutlined';
import {useIntl} from 'react-intl';
import {NoResultsState} from '../../components/states/NoResultsState';
import {StateView} from '../../components/states/StateView';
import {
  hasFileCondition,
  isFilterActive,
  type FileFilter,
} from '../../domain/files/listEntries';
import {commonMessages} from '../../helpers/messages';
import {messages} from './messages';

interface EmptyListStateProps {
  isTopLevel: boolean;
  filter: FileFilter;
  onClearFilter: () => void;
}

export function EmptyListState({
  isTopLevel,
  filter,
  onClearFilter,
}: EmptyListStateProps) {
  const {formatMessage} = useIntl();
  if (hasFileCondition(filter)) {
    return (
      <StateView
        icon={FilterOutlined}
        iconColor="textMuted"
        title={formatMessage(messages.noMatchTitle)}
        message={formatMessage(messages.noMatchMessage)}
        actions={[
          {
            label: formatMessage(commonMessages.clearFilters),
            onPress: onClearFilter,
          },
        ]}
      />
    );
  }
  if (isFilterActive(filter)) {
    return <NoResultsState query={filter.query} />;
  }
  return (
    <StateView
      icon={FolderOpenOutlined}
      title={formatMessage(
        isTopLevel ? messages.emptyTitle : messages.emptyFolderTitle,
      )}
      message={formatMessage(
        isTopLevel ? messages.emptyMessage : messages.emptyFolderMessage,
      )}
    />
  );
}
