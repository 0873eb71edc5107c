import {
  createContext,
  useCallback,
  useContext,
  useState,
  useSyncExternalStore,
} from 'react';
import type {SessionSnapshot} from '../../domain/timecode/SessionSnapshot';
import {TimecodeSession} from '../../domain/timecode/TimecodeSession';
import {useActiveEffect} from '../../helpers/navigation';
import {useServices} from '../../services/useServices';

/** Half a frame at 30 fps, so that the readout skips no label. */
const REFRESH_INTERVAL_MS = 16;

export const SessionContext = createContext<TimecodeSession | null>(null);

/** Creates the screen's session, and suspends it whenever the screen or the app is left. */
export function useNewSession(): TimecodeSession {
  const {audioStreams, clock} = useServices();
  const [session] = useState(() => new TimecodeSession(audioStreams, clock));
  useActiveEffect(
    useCallback(() => {
      const timer = setInterval(
        () => session.publishSnapshot(),
        REFRESH_INTERVAL_MS,
      );
      return () => {
        clearInterval(timer);
        session.suspend();
      };
    }, [session]),
  );
  return session;
}

export function useSession(): TimecodeSession {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}

/** Renders again only when the selected primitive changes. */
export function useSessionValue<
  Value extends string | number | boolean | null | undefined,
>(selectValue: (snapshot: SessionSnapshot) => Value): Value {
  const {snapshot} = useSession();
  return useSyncExternalStore(snapshot.subscribe, () =>
    selectValue(snapshot.getValue()),
  );
}
