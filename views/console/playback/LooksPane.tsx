import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import SlidersOutlined from '@ant-design/icons-svg/es/asn/SlidersOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {LookGrid} from '../../../components/console/LookGrid';
import {isEffect, type LookRecord} from '../../../components/console/useLooks';
import {useEngineValue} from '../../../components/output/useEngineValue';
import type {Effect} from '../../../domain/console/records';
import {spacing} from '../../../helpers/tokens';
import {useServices} from '../../../services/useServices';
import {SelectionSheet} from '../fixtures/SelectionSheet';
import {describeSelection} from '../fixtures/selectionText';
import {messages} from '../messages';
import type {WorkspaceProps} from '../useWorkspace';
import {EffectSheet} from './EffectSheet';
import {MasterRow} from './MasterRow';
import {RecordLookButton} from './RecordLookButton';
import {useLookActions} from './useLookActions';

export function LooksPane({
  workspace,
  showId,
}: WorkspaceProps & {showId: string}) {
  const {formatMessage} = useIntl();
  const {engine, rig, selection, choices, updateChoices} = workspace;
  const {haptics} = useServices();
  const {recallRecord, listActions} = useLookActions(workspace);
  const kind = choices.lookKind;
  const [editedEffect, setEditedEffect] = useState<Effect | null>(null);
  const [isSelecting, setIsSelecting] = useState(false);
  const lookId = useEngineValue(engine, ({state}) => state.playback.lookId);
  const runningEffects = useEngineValue(
    engine,
    ({state}) => state.effectStartTimesMs,
  );

  function listAllActions(record: LookRecord) {
    const editActions = isEffect(record)
      ? [
          {
            label: formatMessage(messages.editEffect),
            icon: SlidersOutlined,
            onPress: () => setEditedEffect(record),
          },
        ]
      : [];
    return [...editActions, ...listActions(record)];
  }

  return (
    <>
      <LookGrid
        showId={showId}
        kind={kind}
        onChangeKind={lookKind => updateChoices({lookKind})}
        isActive={({id}) => id === lookId || runningEffects.has(id)}
        onPress={record => {
          recallRecord(record);
          haptics.play('tick');
        }}
        getActions={listAllActions}
      />
      {kind !== 'presets' && (
        <View style={styles.selection}>
          <Chip
            icon={BulbOutlined}
            label={formatMessage(messages.appliesTo, {
              selection: describeSelection(selection).title,
            })}
            onPress={() => setIsSelecting(true)}
          />
        </View>
      )}
      <MasterRow engine={engine}>
        <RecordLookButton workspace={workspace} showId={showId} kind={kind} />
      </MasterRow>
      {editedEffect && (
        <EffectSheet
          title={formatMessage(messages.editEffect)}
          effect={editedEffect}
          rig={rig}
          onClose={() => setEditedEffect(null)}
        />
      )}
      {isSelecting && (
        <SelectionSheet
          workspace={workspace}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selection: {alignItems: 'flex-start', paddingHorizontal: spacing.lg},
});
