import {useCallback, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {List} from '../../components/List';
import {ActiveUniverseRow} from '../../components/network/ActiveUniverseRow';
import {networkMessages} from '../../components/network/messages';
import {Row} from '../../components/Row';
import {ListHeader} from '../../components/Section';
import {Text} from '../../components/Text';
import {listActiveUniverses} from '../../domain/network/survey/activeUniverses';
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

interface ActiveUniverseListProps {
  target: NetworkUniverse;
  header: ReactElement;
  onChoose: (target: NetworkUniverse) => void;
}

export function ActiveUniverseList({
  target,
  header,
  onChoose,
}: ActiveUniverseListProps) {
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
        <ActiveUniverseRow
          activeUniverse={item}
          isSelected={isSameUniverse(item, target)}
          onChoose={onChoose}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          <ListHeader
            title={formatMessage(networkMessages.activeUniverses)}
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
