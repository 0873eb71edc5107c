import {createContext, useContext, useEffect, useState} from 'react';
import type {AudioRoute} from '../../services/audio/AudioStreams';
import {useServices} from '../../services/useServices';

/** Assumed while the route is unknown, so that the speaker warning is never skipped. */
const BUILT_IN_ROUTE: AudioRoute = {input: 'builtIn', output: 'builtIn'};

export const RouteContext = createContext(BUILT_IN_ROUTE);

export function useAudioRoute(): AudioRoute {
  return useContext(RouteContext);
}

/** Follows the device's route. The screen calls it once, for RouteContext. */
export function useObservedRoute(): AudioRoute {
  const {audioStreams, lifecycle} = useServices();
  const [route, setRoute] = useState(BUILT_IN_ROUTE);
  useEffect(() => {
    const readRoute = () =>
      audioStreams.getRoute().then(setRoute, () => setRoute(BUILT_IN_ROUTE));
    readRoute();
    const unsubscribeRoute = audioStreams.onRouteChange(readRoute);
    // A suspended app misses route changes.
    const unsubscribeLifecycle = lifecycle.isForeground.subscribe(readRoute);
    return () => {
      unsubscribeRoute();
      unsubscribeLifecycle();
    };
  }, [audioStreams, lifecycle]);
  return route;
}
