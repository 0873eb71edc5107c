import partition from 'lodash-es/partition';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card, Separator} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {findRecord} from '../../domain/records/relations';
import type {StoredRecord} from '../../domain/records/StoredRecord';
import {getRecordKey} from '../../domain/records/tables';
import type {Conflict} from '../../domain/sync/RecordVersion';
import {describeRecord} from '../../helpers/describeRecord';
import {spacing} from '../../helpers/tokens';
import {useAppSelector} from '../../store/hooks';
import {listDifferences} from './listDifferences';
import {messages} from './messages';

const MAX_VALUE_LINE_COUNT = 12;

interface ConflictCardProps {
  conflict: Conflict;
  onDiscard: () => void;
  onRestore: () => void;
}

/** The version in use beside the losing one, field by field. */
export function ConflictCard({
  conflict,
  onDiscard,
  onRestore,
}: ConflictCardProps) {
  const {formatMessage} = useIntl();
  const tables = useAppSelector(state => state.records.tables);
  const {entries, deviceNames} = useAppSelector(state => state.syncIndex);
  const {tableName, record} = conflict;
  const {icon, title, context} = describeRecord(tables, conflict);
  const current = findRecord(tables, {tableName, id: record.id});
  const entry = entries[getRecordKey({tableName, id: record.id})];
  const isCurrentSynced = entry && entry.updatedAt === current?.updatedAt;
  const [shown, unshown] = partition(
    current ? listDifferences(current, record) : [],
    ({currentText, otherText}) => currentText !== otherText,
  );

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} color="warning" />
        <View style={styles.cell}>
          <Text role="heading" variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {context}
          </Text>
        </View>
      </View>
      <Separator />
      <View style={styles.columns}>
        <VersionHeading
          kind="currentVersion"
          record={current}
          deviceName={isCurrentSynced ? deviceNames[entry.deviceId] : undefined}
        />
        <VersionHeading
          kind="otherVersion"
          record={record}
          deviceName={deviceNames[conflict.deviceId]}
        />
      </View>
      {shown.map(({label, currentText, otherText}) => (
        <View key={label} accessible>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <View style={styles.columns}>
            {[currentText, otherText].map(text => (
              <Text
                key={text}
                selectable
                numberOfLines={MAX_VALUE_LINE_COUNT}
                style={styles.cell}>
                {text}
              </Text>
            ))}
          </View>
        </View>
      ))}
      {unshown.length > 0 && (
        <Text variant="caption" color="textMuted">
          {formatMessage(messages.alsoDiffers, {
            fields: unshown.map(({label}) => label).join(', '),
          })}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="danger"
          label={formatMessage(messages.discard)}
          onPress={onDiscard}
        />
        <Button label={formatMessage(messages.restore)} onPress={onRestore} />
      </ButtonRow>
    </Card>
  );
}

interface VersionHeadingProps {
  kind: 'currentVersion' | 'otherVersion';
  /** Undefined when it was erased. */
  record: StoredRecord | undefined;
  deviceName: string | undefined;
}

function VersionHeading({kind, record, deviceName}: VersionHeadingProps) {
  const {formatMessage} = useIntl();
  return (
    <View accessible style={styles.cell}>
      <Text
        variant="label"
        color={kind === 'currentVersion' ? 'success' : 'warning'}>
        {formatMessage(messages[kind])}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatMessage(record ? messages.time : messages.erased, {
          time: record?.updatedAt,
        })}
      </Text>
      {deviceName ? (
        <Text variant="caption" color="textMuted">
          {formatMessage(messages.onDevice, {deviceName})}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  columns: {flexDirection: 'row', gap: spacing.md},
  cell: {flex: 1, gap: 2},
});
