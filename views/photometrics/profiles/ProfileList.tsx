import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/icons/Icon';
import {List} from '../../../components/List';
import {Row} from '../../../components/Row';
import {SearchBar} from '../../../components/SearchField';
import {ListHeader} from '../../../components/Section';
import {NoResultsState} from '../../../components/states/NoResultsState';
import {getCandela} from '../../../domain/photometrics/illuminance';
import type {Profile} from '../../../domain/photometrics/profiles';
import {filterByQuery} from '../../../domain/text/search';
import {intl} from '../../../helpers/intl';
import {selectProfiles} from '../../../store/calculators/selectors';
import {useAppSelector} from '../../../store/hooks';
import {formatCandela} from '../figureText';
import {messages} from '../messages';
import {OutputColumns} from './OutputColumns';

const CHECK_SIZE = 18;
const GROUPS = ['own', 'manufacturer', 'unchecked', 'fixture'] as const;

function getGroup({origin}: Profile): (typeof GROUPS)[number] {
  return origin === 'meter' || origin === 'ies' ? 'own' : origin;
}

/** Returns each group's heading, followed by its profiles. */
function listItems(profiles: readonly Profile[]): (string | Profile)[] {
  return GROUPS.flatMap(group => {
    const members = profiles.filter(profile => getGroup(profile) === group);
    const title = intl.formatMessage(messages[`group.${group}`]);
    return members.length === 0
      ? []
      : [
          intl.formatMessage(messages.groupTitle, {
            title,
            count: members.length,
          }),
          ...members,
        ];
  });
}

interface ProfileListProps {
  selectedId: string | null | undefined;
  /** Shows the figures in columns, which need a wide list. */
  hasColumns?: boolean;
  onPress: (profileId: string) => void;
}

export function ProfileList({
  selectedId,
  hasColumns,
  onPress,
}: ProfileListProps) {
  const {formatMessage} = useIntl();
  const profiles = useAppSelector(selectProfiles);
  const [query, setQuery] = useState('');
  const items = useMemo(
    () =>
      listItems(
        filterByQuery(profiles, query, ({name, detail}) => `${name} ${detail}`),
      ),
    [profiles, query],
  );

  function renderItem({item}: {item: string | Profile}) {
    if (typeof item === 'string') {
      return <ListHeader title={item} />;
    }
    return (
      <Row
        title={item.name}
        subtitle={[
          item.detail,
          !hasColumns && formatCandela(getCandela(item.output)),
        ]
          .filter(Boolean)
          .join(' · ')}
        isSelected={item.id === selectedId}
        trailing={
          <>
            {item.id === selectedId && (
              <Badge tone="accent" label={formatMessage(messages.inUse)} />
            )}
            {hasColumns && <OutputColumns output={item.output} />}
            <View style={styles.check}>
              {item.origin === 'manufacturer' && (
                <Icon
                  icon={CheckCircleOutlined}
                  size={CHECK_SIZE}
                  color="success"
                />
              )}
            </View>
          </>
        }
        onPress={() => onPress(item.id)}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <SearchBar
        label={formatMessage(messages.search)}
        value={query}
        onChangeText={setQuery}
      />
      {items.length === 0 ? (
        <NoResultsState query={query} />
      ) : (
        <List
          data={items}
          scrollResetKey={query}
          getItemType={item => typeof item}
          keyExtractor={item => (typeof item === 'string' ? item : item.id)}
          renderItem={renderItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  check: {width: CHECK_SIZE},
});
