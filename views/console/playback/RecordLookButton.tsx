import isEmpty from 'lodash-es/isEmpty';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {useLooks, type LookKind} from '../../../components/console/useLooks';
import {NameSheet} from '../../../components/forms/NameSheet';
import {useRecordingGuard} from '../../../components/output/outputGuards';
import {recordPalette} from '../../../domain/console/recording';
import {
  getNextSortIndex,
  type PaletteKind,
} from '../../../domain/console/records';
import {createRecordFields} from '../../../domain/records/StoredRecord';
import {useShowToast} from '../../../helpers/toast';
import {useAppDispatch} from '../../../store/hooks';
import {saveRecords} from '../../../store/records/thunks';
import {messages} from '../messages';
import type {WorkspaceProps} from '../useWorkspace';
import {EffectSheet} from './EffectSheet';
import {useStageRecorder} from './useStageRecorder';

const DEFAULT_EFFECT = {
  waveform: 'sine',
  target: 'intensity',
  cyclesPerMinute: 30,
  size: 0.5,
  spread: 1,
} as const;

/** Records a preset from the stage, or a palette or an effect from the selection. */
export function RecordLookButton({
  workspace,
  showId,
  kind,
}: WorkspaceProps & {showId: string; kind: LookKind}) {
  const {formatMessage} = useIntl();
  const {live, engine, rig, patchedSelection} = workspace;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {createFromStage} = useStageRecorder(workspace);
  const guardRecording = useRecordingGuard(live.output);
  const records = useLooks(showId, kind);
  const [isOpen, setIsOpen] = useState(false);
  const title = formatMessage(messages[`${kind}.record`]);
  const defaultName = formatMessage(messages[`${kind}.name`], {
    number: records.length + 1,
  });

  const createFields = (name: string) => ({
    ...createRecordFields(),
    showId,
    name,
    sortIndex: getNextSortIndex(records),
  });
  const getPaletteLevels = (paletteKind: PaletteKind) =>
    recordPalette(
      engine.snapshot.getValue().state,
      patchedSelection,
      paletteKind,
    );

  function openSheet() {
    if (
      kind !== 'presets' &&
      isEmpty(kind === 'effects' ? patchedSelection : getPaletteLevels(kind))
    ) {
      showToast({message: formatMessage(messages.unusableSelection)});
    } else {
      setIsOpen(true);
    }
  }

  function saveLook(name: string) {
    const fields = createFields(name);
    if (kind === 'presets') {
      createFromStage(name, look =>
        dispatch(saveRecords({presets: [{...fields, ...look}]})),
      );
    } else if (kind !== 'effects') {
      dispatch(
        saveRecords({
          palettes: [{...fields, kind, levels: getPaletteLevels(kind)}],
        }),
      );
    }
  }

  return (
    <>
      <Button label={title} onPress={guardRecording(openSheet)} />
      {isOpen && kind === 'effects' && (
        <EffectSheet
          title={title}
          effect={{
            ...createFields(defaultName),
            ...DEFAULT_EFFECT,
            patchEntryIds: patchedSelection.map(({id}) => id),
          }}
          rig={rig}
          onClose={() => setIsOpen(false)}
        />
      )}
      {isOpen && kind !== 'effects' && (
        <NameSheet
          title={title}
          initialName={defaultName}
          submitLabel={formatMessage(messages.record)}
          onSubmit={saveLook}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
