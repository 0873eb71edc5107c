import uniqueId from 'lodash-es/uniqueId';
import {createEmitter, createObservable} from '../../domain/events/Observable';
import type {
  AppDefinition,
  Navigator,
  Route,
  Tab,
  TopBar,
} from '../../services/Navigator';

export interface PreviewScreen {
  id: string;
  route: Route;
}

interface PreviewLayout {
  /** The tabs that have been opened. They stay mounted, as on a phone. */
  tabScreens: PreviewScreen[];
  selectedTabId: string | null;
  /** Screens above the selected tab. They hide the tab bar. */
  stack: PreviewScreen[];
}

export type PreviewNavigator = ReturnType<typeof createPreviewNavigator>;

export function createPreviewNavigator() {
  const layout = createObservable<PreviewLayout>({
    tabScreens: [],
    selectedTabId: null,
    stack: [],
  });
  const topBars = createObservable<Record<string, TopBar | undefined>>({});
  const visibleScreenId = createObservable<string | null>(null);
  const buttonPresses = createEmitter<{screenId: string; buttonId: string}>();

  function updateLayout(changes: Partial<PreviewLayout>) {
    const nextLayout = {...layout.getValue(), ...changes};
    visibleScreenId.setValue(
      nextLayout.stack.at(-1)?.id ?? nextLayout.selectedTabId,
    );
    layout.setValue(nextLayout);
  }

  function selectTab({screenName}: Tab) {
    const {tabScreens} = layout.getValue();
    const isMounted = tabScreens.some(({id}) => id === screenName);
    updateLayout({
      selectedTabId: screenName,
      tabScreens: isMounted
        ? tabScreens
        : [
            ...tabScreens,
            {id: screenName, route: {name: screenName, props: {}}},
          ],
    });
  }

  const navigator: Navigator = {
    visibleScreenId,
    async openScreen(_openerId, route) {
      updateLayout({
        stack: [...layout.getValue().stack, {id: uniqueId(route.name), route}],
      });
    },
    async closeScreen(screenId) {
      updateLayout({
        stack: layout.getValue().stack.filter(({id}) => id !== screenId),
      });
    },
    async replaceScreen(screenId, route) {
      await navigator.closeScreen(screenId);
      await navigator.openScreen(screenId, route);
    },
    setTopBar: (screenId, topBar) =>
      topBars.setValue({...topBars.getValue(), [screenId]: topBar}),
    onButtonPress: (screenId, listener) =>
      buttonPresses.subscribe(press => {
        if (press.screenId === screenId) {
          listener(press.buttonId);
        }
      }),
  };

  return {
    ...navigator,
    layout,
    topBars,
    selectTab,
    pressButton: buttonPresses.emit,
    start: (app: AppDefinition) => selectTab(app.tabs[0]),
  };
}
