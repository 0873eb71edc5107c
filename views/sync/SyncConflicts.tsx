import CheckCircleOutlined from '@ant-design/icons-svg/es/asn/CheckCircleOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {List} from '../../components/List';
import {StateView} from '../../components/states/StateView';
import {Text} from '../../components/Text';
import type {Conflict} from '../../domain/sync/RecordVersion';
import {useIsWideLayout} from '../../helpers/theme';
import {useShowToast} from '../../helpers/toast';
import {spacing} from '../../helpers/tokens';
import {useTopBar} from '../../helpers/useTopBar';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectConflicts} from '../../store/sync/selectors';
import {discardConflicts, restoreConflicts} from '../../store/sync/thunks';
import {ConflictCard} from './ConflictCard';
import {messages} from './messages';

const RESOLVERS = {discarded: discardConflicts, restored: restoreConflicts};

export function SyncConflicts() {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isWide = useIsWideLayout();
  const conflicts = useAppSelector(selectConflicts);
  useTopBar({title: formatMessage(messages.conflicts)});

  function resolveConflicts(
    outcome: keyof typeof RESOLVERS,
    resolved: Conflict[],
  ) {
    showToast({
      message: formatMessage(messages[outcome], {count: resolved.length}),
      onUndo: dispatch(RESOLVERS[outcome](resolved)),
    });
  }

  if (conflicts.length === 0) {
    return (
      <StateView
        icon={CheckCircleOutlined}
        iconColor="success"
        title={formatMessage(messages.noConflictsTitle)}
        message={formatMessage(messages.noConflictsMessage)}
      />
    );
  }
  return (
    <>
      <List
        data={conflicts}
        keyExtractor={conflict => conflict.id}
        numColumns={isWide ? 2 : 1}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.padded}
        ListHeaderComponent={
          <Text variant="paragraph" color="textMuted" style={styles.padded}>
            {formatMessage(messages.conflictsHint)}
          </Text>
        }
        renderItem={({item}) => (
          <View style={styles.padded}>
            <ConflictCard
              conflict={item}
              onDiscard={() => resolveConflicts('discarded', [item])}
              onRestore={() => resolveConflicts('restored', [item])}
            />
          </View>
        )}
      />
      {conflicts.length > 1 && (
        <BottomBar>
          <Button
            variant="danger"
            label={formatMessage(messages.discardAll)}
            onPress={() => resolveConflicts('discarded', conflicts)}
          />
          <Button
            label={formatMessage(messages.restoreAll)}
            onPress={() => resolveConflicts('restored', conflicts)}
          />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({padded: {padding: spacing.sm}});
