import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import SyncOutlined from '@ant-design/icons-svg/es/asn/SyncOutlined';
import isEmpty from 'lodash-es/isEmpty';
import {useIntl} from 'react-intl';
import {
  isEffect,
  isPalette,
  type LookRecord,
} from '../../../components/console/useLooks';
import type {Action} from '../../../components/sheets/ActionSheet';
import {supportsEffectTarget} from '../../../domain/console/effects';
import {isLit} from '../../../domain/console/faders';
import {
  applyPaletteLevels,
  matchPalette,
  recallLook,
  setEffectRunning,
} from '../../../domain/console/playbackActions';
import {recordPalette} from '../../../domain/console/recording';
import type {Effect, Palette} from '../../../domain/console/records';
import {findFixtures, type RigFixture} from '../../../domain/console/Rig';
import {useShowToast} from '../../../helpers/toast';
import {useAppDispatch} from '../../../store/hooks';
import {updateRecord, type Undo} from '../../../store/records/thunks';
import {messages} from '../messages';
import type {Workspace} from '../useWorkspace';
import {useStageRecorder} from './useStageRecorder';

/** What a tap on a preset, palette or effect does, and what its menu offers. */
export function useLookActions(workspace: Workspace) {
  const {formatMessage} = useIntl();
  const {engine, rig, selection, patchedSelection} = workspace;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {updateFromStage} = useStageRecorder(workspace);
  const getState = () => engine.snapshot.getValue().state;
  const findRecordedFixtures = ({levels}: Palette) =>
    findFixtures(rig, Object.keys(levels));

  function reportUpdate({name}: LookRecord, onUndo: Undo) {
    showToast({message: formatMessage(messages.recorded, {name}), onUndo});
  }

  function reportUnusableSelection() {
    showToast({message: formatMessage(messages.unusableSelection)});
  }

  function applyPalette(palette: Palette, fixtures: RigFixture[]) {
    const levelsById = matchPalette(
      palette,
      findRecordedFixtures(palette),
      fixtures,
    );
    engine.apply(applyPaletteLevels(levelsById));
    if (levelsById.size === 0) {
      showToast({
        message: formatMessage(messages.paletteMismatch, {name: palette.name}),
      });
    }
  }

  function updatePalette(palette: Palette) {
    const changes = recordPalette(getState(), selection, palette.kind);
    if (isEmpty(changes)) {
      reportUnusableSelection();
      return;
    }
    const levels = {...palette.levels, ...changes};
    reportUpdate(
      palette,
      dispatch(updateRecord('palettes', palette.id, {levels})),
    );
  }

  function toggleEffect(effect: Effect) {
    const shouldRun = !getState().effectStartTimesMs.has(effect.id);
    engine.apply(setEffectRunning(effect, shouldRun));
    const fixtures = findFixtures(rig, effect.patchEntryIds);
    if (shouldRun && !fixtures.some(fixture => isLit(getState(), fixture))) {
      showToast({
        message: formatMessage(messages.effectDark, {name: effect.name}),
      });
    }
  }

  function assignSelection(effect: Effect) {
    if (
      !patchedSelection.some(({layout}) =>
        supportsEffectTarget(layout, effect.target),
      )
    ) {
      reportUnusableSelection();
      return;
    }
    const patchEntryIds = patchedSelection.map(({id}) => id);
    reportUpdate(
      effect,
      dispatch(updateRecord('effects', effect.id, {patchEntryIds})),
    );
  }

  return {
    recallRecord(record: LookRecord) {
      if (isEffect(record)) {
        toggleEffect(record);
      } else if (isPalette(record)) {
        applyPalette(record, selection);
      } else {
        engine.apply(recallLook(record));
      }
    },

    listActions(record: LookRecord): Action[] {
      if (isEffect(record)) {
        return [
          {
            label: formatMessage(messages.useSelection),
            icon: BulbOutlined,
            onPress: () => assignSelection(record),
          },
        ];
      }
      if (isPalette(record)) {
        return [
          {
            label: formatMessage(messages.applyToAll),
            icon: BulbOutlined,
            onPress: () => applyPalette(record, findRecordedFixtures(record)),
          },
          {
            label: formatMessage(messages.updatePalette),
            icon: SyncOutlined,
            onPress: () => updatePalette(record),
          },
        ];
      }
      return [
        {
          label: formatMessage(messages.update),
          icon: SyncOutlined,
          onPress: () =>
            updateFromStage(record.name, look =>
              dispatch(updateRecord('presets', record.id, look)),
            ),
        },
      ];
    },
  };
}
