import compact from 'lodash-es/compact';
import {useEffect, useMemo, useState} from 'react';
import {useLiveConsole} from '../../components/output/useLiveConsole';
import {
  buildRig,
  findFixtures,
  getFixtureUniverses,
} from '../../domain/console/Rig';
import {
  clearFixtureSlots,
  isTypedFixture,
} from '../../domain/console/typedFixture';
import type {DmxAddress} from '../../domain/patch/address';
import type {PatchFixture} from '../../domain/patch/PatchFixture';
import type {ScreenProps} from '../../services/screens';
import {selectConsoleRecords, selectRig} from '../../store/console/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectRecord} from '../../store/records/selectors';
import type {RootState} from '../../store/rootReducer';
import {usePaneChoices} from './usePaneChoices';

export type Workspace = ReturnType<typeof useWorkspace>;

export interface WorkspaceProps {
  workspace: Workspace;
}

function selectShow(
  state: RootState,
  {patchEntryId, showId}: ScreenProps['Console'],
) {
  const entry = selectRecord(state, 'patchEntries', patchEntryId);
  return selectRecord(
    state,
    'shows',
    entry?.showId ?? showId ?? state.settings.currentShowId,
  );
}

/** What the panes share: the rig, the engine and its output, and the operator's selection. */
export function useWorkspace(props: ScreenProps['Console']) {
  const show = useAppSelector(state => selectShow(state, props));
  const showRig = useAppSelector(state => selectRig(state, show?.id));
  const effects = useAppSelector(state =>
    selectConsoleRecords(state, 'effects', show?.id),
  );
  const [typedFixture, setTypedFixture] = useState<PatchFixture | null>(null);
  const [selectedIds, setSelectedIds] = useState(compact([props.patchEntryId]));
  const [rawAddress, setRawAddress] = useState<DmxAddress>({
    universe: showRig.universes[0] ?? 1,
    address: 1,
  });

  const rig = useMemo(
    () =>
      typedFixture ? buildRig([typedFixture, ...showRig.fixtures]) : showRig,
    [showRig, typedFixture],
  );
  const selection = useMemo(() => {
    const fixtures = findFixtures(rig, selectedIds);
    return fixtures.length > 0 ? fixtures : rig.fixtures.slice(0, 1);
  }, [rig, selectedIds]);
  const paneChoices = usePaneChoices(props.initialPane);
  const live = useLiveConsole(useMemo(() => ({rig, effects}), [effects, rig]));

  useEffect(() => {
    const universes = [
      ...selection.flatMap(getFixtureUniverses),
      rawAddress.universe,
      ...rig.universes,
    ];
    live.output.setExpectedUniverses([...new Set(universes)]);
  }, [live, rawAddress.universe, rig, selection]);

  function replaceTypedFixture(fixture: PatchFixture) {
    if (typedFixture) {
      live.engine.apply(clearFixtureSlots(typedFixture));
    }
    setTypedFixture(fixture);
    setSelectedIds([fixture.entry.id]);
  }

  return {
    ...paneChoices,
    live,
    engine: live.engine,
    show,
    /** The show's fixtures, without the typed one. */
    showFixtures: showRig.fixtures,
    rig,
    /** Empty only when the rig is. */
    selection,
    patchedSelection: selection.filter(fixture => !isTypedFixture(fixture)),
    setSelectedIds,
    typedFixture,
    replaceTypedFixture,
    rawAddress,
    setRawAddress,
  };
}
