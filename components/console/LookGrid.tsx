import AppstoreOutlined from '@ant-design/icons-svg/es/asn/AppstoreOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {commonMessages} from '../../helpers/messages';
import {spacing} from '../../helpers/tokens';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {selectRig} from '../../store/console/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updateRecord} from '../../store/records/thunks';
import {ChipRow} from '../Chip';
import {NameSheet} from '../forms/NameSheet';
import {List} from '../List';
import {ActionSheet, type Action} from '../sheets/ActionSheet';
import {useDeleteAction} from '../sheets/useDeleteAction';
import {StateView} from '../states/StateView';
import {LookTile} from './LookTile';
import {lookMessages} from './messages';
import {
  getLookTableName,
  LOOK_KINDS,
  useLooks,
  type LookKind,
  type LookRecord,
} from './useLooks';

const TILE_WIDTH = 190;

interface LookGridProps {
  showId: string;
  kind: LookKind;
  onChangeKind: (kind: LookKind) => void;
  isActive?: (record: LookRecord) => boolean;
  /** By default a tap shows the record's actions. */
  onPress?: (record: LookRecord) => void;
  /** Listed before Rename and Delete. */
  getActions?: (record: LookRecord) => Action[];
}

/** A show's presets, palettes and effects as tiles. */
export function LookGrid({
  showId,
  kind,
  onChangeKind,
  isActive,
  onPress,
  getActions,
}: LookGridProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const records = useLooks(showId, kind);
  const rig = useAppSelector(state => selectRig(state, showId));
  const tableName = getLookTableName(kind);
  const createDeleteAction = useDeleteAction(tableName);
  const {width, onLayout} = useLayoutSize();
  const [menuRecord, setMenuRecord] = useState<LookRecord | null>(null);
  const [renamedRecord, setRenamedRecord] = useState<LookRecord | null>(null);

  return (
    <View onLayout={onLayout} style={styles.container}>
      <ChipRow
        label={formatMessage(lookMessages.lookKind)}
        options={LOOK_KINDS.map(value => ({
          value,
          label: formatMessage(lookMessages[value]),
        }))}
        value={kind}
        onChange={onChangeKind}
      />
      {records.length === 0 ? (
        <StateView
          icon={AppstoreOutlined}
          title={formatMessage(lookMessages[`${kind}.emptyTitle`])}
          message={formatMessage(lookMessages[`${kind}.emptyMessage`])}
        />
      ) : (
        <List
          key={kind}
          nestedScrollEnabled
          data={records}
          numColumns={Math.max(2, Math.floor(width / TILE_WIDTH))}
          keyExtractor={record => record.id}
          ItemSeparatorComponent={null}
          contentContainerStyle={styles.grid}
          renderItem={({item}) => (
            <LookTile
              record={item}
              rig={rig}
              isActive={isActive?.(item) ?? false}
              onPress={() => (onPress ?? setMenuRecord)(item)}
              onShowActions={() => setMenuRecord(item)}
            />
          )}
        />
      )}
      {menuRecord && (
        <ActionSheet
          title={menuRecord.name}
          actions={[
            ...(getActions?.(menuRecord) ?? []),
            {
              label: formatMessage(commonMessages.rename),
              icon: EditOutlined,
              onPress: () => setRenamedRecord(menuRecord),
            },
            createDeleteAction(menuRecord),
          ]}
          onClose={() => setMenuRecord(null)}
        />
      )}
      {renamedRecord && (
        <NameSheet
          title={formatMessage(commonMessages.rename)}
          initialName={renamedRecord.name}
          onSubmit={name =>
            dispatch(updateRecord(tableName, renamedRecord.id, {name}))
          }
          onClose={() => setRenamedRecord(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: spacing.xs},
  grid: {paddingHorizontal: spacing.md},
});
