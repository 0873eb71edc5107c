import {useCallback, useLayoutEffect, useState} from 'react';
import type {ConsoleShow} from '../../domain/console/ConsoleState';
import {
  createLiveConsole,
  type LiveConsole,
} from '../../domain/console/LiveConsole';
import {useActiveEffect} from '../../helpers/navigation';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {useServices} from '../../services/useServices';

const DISPLAY_INTERVAL_MS = 66;

/** Returns the screen's engine and output. The output stops whenever the screen is left. show must be memoized. */
export function useLiveConsole(show: ConsoleShow): LiveConsole {
  const services = useServices();
  const [live] = useState(() => createLiveConsole(services, show));
  useLayoutEffect(() => live.engine.setShow(show), [live, show]);
  useKeepAwake();
  useActiveEffect(
    useCallback(() => {
      const timer = setInterval(
        live.engine.refreshSnapshot,
        DISPLAY_INTERVAL_MS,
      );
      return () => {
        clearInterval(timer);
        live.output.stop({kind: 'screenLeft'});
      };
    }, [live]),
  );
  return live;
}
