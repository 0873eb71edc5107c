import {selectConsoleRecords} from '../../store/console/selectors';
import {useAppSelector} from '../../store/hooks';
import {CueList} from './CueList';
import {OpenConsoleBar} from './OpenConsoleBar';

/** Edits a show's cue list away from the rig. It fills its parent. */
export function ShowCues({showId}: {showId: string}) {
  const cues = useAppSelector(state =>
    selectConsoleRecords(state, 'cues', showId),
  );
  return (
    <>
      <CueList cues={cues} />
      <OpenConsoleBar
        showId={showId}
        initialPane={cues.length > 0 ? 'cues' : undefined}
      />
    </>
  );
}
