import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type EffectCallback,
} from 'react';
import type {ScreenName, ScreenProps} from '../services/screens';
import type {NoProps} from '../services/screens/NoProps';
import {useServices} from '../services/useServices';

export const ScreenIdContext = createContext('');

/** The props argument is optional when the screen requires none. */
export type RouteArguments<Name extends ScreenName> =
  NoProps extends ScreenProps[Name]
    ? [name: Name, props?: ScreenProps[Name]]
    : [name: Name, props: ScreenProps[Name]];

export function useNavigation() {
  const {navigator} = useServices();
  const screenId = useContext(ScreenIdContext);
  return useMemo(
    () => ({
      openScreen: <Name extends ScreenName>(
        ...[name, props]: RouteArguments<Name>
      ) => navigator.openScreen(screenId, {name, props: props ?? {}}),
      replaceScreen: <Name extends ScreenName>(
        ...[name, props]: RouteArguments<Name>
      ) => navigator.replaceScreen(screenId, {name, props: props ?? {}}),
      closeScreen: () => navigator.closeScreen(screenId),
    }),
    [navigator, screenId],
  );
}

export function useIsScreenVisible(): boolean {
  const {visibleScreenId} = useServices().navigator;
  const screenId = useContext(ScreenIdContext);
  return useSyncExternalStore(
    visibleScreenId.subscribe,
    () => visibleScreenId.getValue() === screenId,
  );
}

/**
 * Runs a memoized effect while the screen is visible and the app is in the
 * foreground. A covered screen stays mounted, so sockets, output, the camera
 * and the microphone belong here and not in useEffect. The cleanup runs inside
 * the event, because Android stops timers and rendering in the background.
 */
export function useActiveEffect(effect: EffectCallback): void {
  const {navigator, lifecycle} = useServices();
  const screenId = useContext(ScreenIdContext);

  useEffect(() => {
    let isRunning = false;
    let cleanUp: ReturnType<EffectCallback>;

    function setRunning(shouldRun: boolean) {
      if (shouldRun === isRunning) {
        return;
      }
      isRunning = shouldRun;
      if (shouldRun) {
        cleanUp = effect();
      } else {
        cleanUp?.();
      }
    }

    function updateRunning() {
      setRunning(
        navigator.visibleScreenId.getValue() === screenId &&
          lifecycle.isForeground.getValue(),
      );
    }

    const unsubscribeScreen =
      navigator.visibleScreenId.subscribe(updateRunning);
    const unsubscribeLifecycle =
      lifecycle.isForeground.subscribe(updateRunning);
    updateRunning();
    return () => {
      unsubscribeScreen();
      unsubscribeLifecycle();
      setRunning(false);
    };
  }, [effect, lifecycle, navigator, screenId]);
}
