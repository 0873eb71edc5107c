import sortBy from 'lodash-es/sortBy';
import {useIntl} from 'react-intl';
import {Badge} from '../../components/Badge';
import {RowGroup} from '../../components/Card';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {
  getMergeStatus,
  listContributions,
  NOT_DRIVEN,
  type Contribution,
} from '../../domain/network/merge';
import {
  getSourceTitle,
  isDriving,
  type SourceSummary,
} from '../../domain/network/Source';
import {intl} from '../../helpers/intl';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {formatSlotLevel} from './levelText';
import {messages} from './messages';
import type {SlotProps} from './SlotProps';
import {useViewerState} from './useViewerState';

function describePriority(
  contribution: Contribution<SourceSummary>,
  slotIndex: number,
): string {
  const priority = contribution.priorities[slotIndex];
  const isTied = getMergeStatus(contribution, slotIndex) === 'tied';
  if (priority === NOT_DRIVEN) {
    return intl.formatMessage(messages.notDriving);
  }
  if (contribution.source.protocol === 'artnet') {
    return intl.formatMessage(isTied ? messages.merging : messages.live);
  }
  return intl.formatMessage(
    isTied ? messages.tiedPriority : messages.priority,
    {priority},
  );
}

/** Each source's level on one channel, with the winner first. */
export function SlotSources({viewer, slotIndex}: SlotProps) {
  const {formatMessage} = useIntl();
  const {levelDisplay} = useAppSelector(selectSettings);
  const contributions = sortBy(
    listContributions(useViewerState(viewer, 'sources').filter(isDriving)),
    ({priorities}) => -priorities[slotIndex],
    ({levels}) => -levels[slotIndex],
  );
  return (
    <RowGroup>
      {contributions.map((contribution, rank) => {
        const level = contribution.levels[slotIndex];
        return (
          <Row
            key={contribution.source.id}
            title={getSourceTitle(contribution.source)}
            subtitle={describePriority(contribution, slotIndex)}
            trailing={
              <>
                {rank === 0 && level !== NOT_DRIVEN && (
                  <Badge
                    tone="success"
                    label={formatMessage(messages.winner)}
                  />
                )}
                <Text variant="rowTitle">
                  {formatSlotLevel(level, levelDisplay)}
                </Text>
              </>
            }
          />
        );
      })}
    </RowGroup>
  );
}
