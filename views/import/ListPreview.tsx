import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {List} from '../../components/List';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {formatAddress} from '../../domain/patch/address';
import {getListedTitle} from '../../formats/patch-list/matchTypes';
import type {ListRow} from '../../formats/patch-list/readListRows';
import {messages} from './messages';

export function ListPreview({rows}: {rows: ListRow[]}) {
  return (
    <List
      data={rows}
      keyExtractor={row => `${row.rowNumber}`}
      renderItem={({item}) => <PreviewRow row={item} />}
    />
  );
}

function PreviewRow({row}: {row: ListRow}) {
  const {formatMessage} = useIntl();
  const {rowNumber, fields, listedType, addresses, invalidAddress} = row;
  const [title, ...details] = [
    fields.label,
    getListedTitle(listedType) || formatMessage(messages.noType),
    listedType.modeName,
    fields.positionName,
  ].filter(Boolean);
  return (
    <Row
      leading={
        <Text color="textMuted" numberOfLines={1} style={styles.number}>
          {fields.fixtureNumber}
        </Text>
      }
      title={title}
      subtitle={
        invalidAddress
          ? formatMessage(messages.invalidAddress, {
              rowNumber,
              text: invalidAddress,
            })
          : details.join(' · ')
      }
      subtitleColor={invalidAddress ? 'warning' : 'textMuted'}
      trailing={
        addresses.length > 0 ? (
          <Text variant="rowTitle">
            {addresses.map(formatAddress).join('\n')}
          </Text>
        ) : (
          <Text variant="caption" color="textMuted">
            {formatMessage(messages.unpatched)}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({number: {minWidth: 36, maxWidth: 80}});
