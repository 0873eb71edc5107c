import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import type {Task} from '../../domain/tasks/Task';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {useIsScreenVisible, useNavigation} from '../../helpers/navigation';
import {useLoadedValue} from '../../helpers/useLoadedValue';
import {measureStorage} from '../../store/files/measureStorage';
import {selectDeletions} from '../../store/files/recentlyDeleted';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {DiskUsageBar} from './DiskUsageBar';
import {messages} from './messages';

export function StorageSection() {
  const {formatMessage, formatNumber} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const deletionCount = useAppSelector(state => selectDeletions(state).length);
  const {
    value: usage,
    state,
    reload,
  } = useLoadedValue(
    useCallback(
      async (task: Task) =>
        isVisible ? dispatch(measureStorage(task)) : undefined,
      [dispatch, isVisible],
    ),
  );

  return (
    <Section title={formatMessage(messages.storage)}>
      <RowGroup>
        {state.kind === 'failed' ? (
          <Row
            title={formatMessage(messages.storageFailed)}
            subtitle={getErrorMessage(state.error)}
            onPress={reload}
          />
        ) : (
          <DiskUsageBar usage={usage} />
        )}
        <Row
          hasChevron
          icon={DeleteOutlined}
          title={formatMessage(messages.deleted)}
          value={deletionCount > 0 ? formatNumber(deletionCount) : undefined}
          onPress={() => openScreen('RecentlyDeleted')}
        />
      </RowGroup>
    </Section>
  );
}
