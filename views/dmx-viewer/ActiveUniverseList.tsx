import {useCallback, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StatusDot} from '../../components/Badge';
import {List} from '../../components/List';
import {useDescribeUniverse} from '../../components/network/networkText';
import {Row} from '../../components/Row';
import {ListHeader} from '../../components/Section';
import {Text} from '../../components/Text';
import {
  listActiveUniverses,
  type ActiveUniverse,
} from '../../domain/network/survey/activeUniverses';
import {
  startSurvey,
  type SurveyUpdate,
} from '../../domain/network/survey/startSurvey';
import {
  getUniverseKey,
  isSameUniverse,
  type NetworkUniverse,
} from '../../domain/network/universes';
import {useActiveEffect} from '../../helpers/navigation';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {useServices} from '../../services/useServices';
import {messages} from './messages';

interface ChoiceProps {
  target: NetworkUniverse;
  onChoose: (target: NetworkUniverse) => void;
}

export function ActiveUniverseRow({
  activeUniverse,
  target,
  onChoose,
}: ChoiceProps & {activeUniverse: ActiveUniverse}) {
  const {formatMessage} = useIntl();
  const describeUniverse = useDescribeUniverse();
  const {hasLevels, senderTitles} = activeUniverse;
  const senders = senderTitles.join(', ');
  const isSelected = isSameUniverse(activeUniverse, target);
  return (
    <Row
      leading={<StatusDot color={hasLevels ? 'success' : 'textMuted'} />}
      title={describeUniverse(activeUniverse)}
      titleColor={isSelected ? 'accent' : undefined}
      subtitle={
        hasLevels ? senders : formatMessage(messages.announcedBy, {senders})
      }
      isSelected={isSelected}
      hasChevron
      onPress={() => onChoose(activeUniverse)}
    />
  );
}

export function ActiveUniverseList({
  header,
  ...choice
}: ChoiceProps & {header: ReactElement}) {
  const {formatMessage} = useIntl();
  const services = useServices();
  const {universes} = useCurrentPatch().patch;
  const [update, setUpdate] = useState<SurveyUpdate>();
  useActiveEffect(
    useCallback(
      () => startSurvey(services, universes, setUpdate),
      [services, universes],
    ),
  );
  const isSearching = update?.remainingMs !== 0;

  return (
    <List
      data={update ? listActiveUniverses(update) : []}
      keyExtractor={item => String(getUniverseKey(item))}
      renderItem={({item}) => (
        <ActiveUniverseRow {...choice} activeUniverse={item} />
      )}
      ListHeaderComponent={
        <>
          {header}
          <ListHeader
            title={formatMessage(messages.activeUniverses)}
            trailing={
              isSearching && (
                <Text variant="caption" color="textMuted">
                  {formatMessage(messages.searching)}
                </Text>
              )
            }
          />
        </>
      }
      ListEmptyComponent={
        isSearching ? null : (
          <Row
            title={formatMessage(messages.noActiveUniverses)}
            titleColor="textMuted"
          />
        )
      }
    />
  );
}
