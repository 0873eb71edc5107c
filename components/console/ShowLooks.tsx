import {useState} from 'react';
import {LookGrid} from './LookGrid';
import {OpenConsoleBar} from './OpenConsoleBar';
import {useLooks, type LookKind} from './useLooks';

/** Manages a show's looks away from the rig. It fills its parent. */
export function ShowLooks({showId}: {showId: string}) {
  const [kind, setKind] = useState<LookKind>('presets');
  const hasLooks = useLooks(showId, kind).length > 0;
  return (
    <>
      <LookGrid showId={showId} kind={kind} onChangeKind={setKind} />
      <OpenConsoleBar
        showId={showId}
        initialPane={hasLooks ? 'looks' : undefined}
      />
    </>
  );
}
