import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {countDaysLeft} from '../../domain/files/recentlyDeleted';
import {describeRecord} from '../../helpers/describeRecord';
import {useServices} from '../../services/useServices';
import {selectDeletions} from '../../store/files/recentlyDeleted';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

export type DeletionRow = ReturnType<typeof useDeletionRows>[number];

export function useDeletionRows() {
  const {formatMessage} = useIntl();
  const {clock} = useServices();
  const tables = useAppSelector(state => state.records.tables);
  const deletions = useAppSelector(selectDeletions);
  return useMemo(
    () =>
      deletions.map(deletion => {
        const {title, ...description} = describeRecord(
          tables,
          deletion.records[0],
        );
        const count = deletion.records.length - 1;
        return {
          ...deletion,
          ...description,
          title:
            count > 0
              ? formatMessage(messages.groupTitle, {title, count})
              : title,
          daysLeft: countDaysLeft(deletion, clock.getTimeMs()),
        };
      }),
    [clock, deletions, formatMessage, tables],
  );
}
