import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {useState, type PropsWithChildren} from 'react';
import {Dimensions} from 'react-native';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {createApp} from '../app/createApp';
import type {RecordBatch} from '../domain/records/tables';
import type {RouteArguments} from '../helpers/navigation';
import {useObservable} from '../helpers/useObservable';
import {createPhoneNavigator} from '../platform/navigation/createPhoneNavigator';
import {BACK_BUTTON_ID, type Navigator} from '../services/Navigator';
import type {ScreenName} from '../services/screens';
import {saveRecords} from '../store/records/thunks';
import {settingsChanged} from '../store/settings';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import {openTestStore} from './openTestStore';

const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const TABLET_WINDOW = {width: 1180, height: 820, scale: 2, fontScale: 1};
const CONTROL_ROLE_PATTERN = /^(button|radio|switch|checkbox|tab)$/;

interface LaunchOptions {
  /** Stored before the launch. The first show becomes the current show. */
  records?: RecordBatch;
  isTablet?: boolean;
  /** Adjusts the fakes before the app starts. */
  prepare?: (services: FakeServices) => unknown;
}

/** A phone mounts a tab when it is first selected. The navigation mock mounts all five at once. */
function DeferredTab({
  navigator,
  screenId,
  children,
}: PropsWithChildren<{navigator: Navigator; screenId: string}>) {
  const isVisible = useObservable(navigator.visibleScreenId) === screenId;
  const [hasAppeared, setHasAppeared] = useState(false);
  if (isVisible && !hasAppeared) {
    setHasAppeared(true);
  }
  return hasAppeared ? children : null;
}

/** Starts the whole app on fakes, inside the real react-native-navigation root layout. */
export async function launchApp({
  records,
  isTablet,
  prepare,
}: LaunchOptions = {}) {
  // Toasts and live tools update on their own timers, outside any act() scope.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  mockNativeComponents();
  Dimensions.set({window: isTablet ? TABLET_WINDOW : PHONE_WINDOW});
  const navigator = createPhoneNavigator();
  const services = createFakeServices(navigator);
  if (records) {
    const {store, persistence} = await openTestStore(services);
    store.dispatch(saveRecords(records));
    store.dispatch(
      settingsChanged({currentShowId: records.shows?.[0]?.id ?? null}),
    );
    await persistence.flush();
  }
  await prepare?.(services);

  const app = createApp(services);
  navigator.start({
    ...app,
    renderScreen: (screenId, route) =>
      app.tabs.some(tab => tab.screenName === route.name) ? (
        <DeferredTab navigator={navigator} screenId={screenId}>
          {app.renderScreen(screenId, route)}
        </DeferredTab>
      ) : (
        app.renderScreen(screenId, route)
      ),
  });
  render(<ApplicationMock entryPoint={() => {}} />);
  await flushUpdates();

  return {
    services,
    store: app.store,
    persistence: app.persistence,
    async openScreen<Name extends ScreenName>(
      ...[name, props]: RouteArguments<Name>
    ) {
      await act(() =>
        navigator.openScreen(navigator.visibleScreenId.getValue()!, {
          name,
          props: props ?? {},
        }),
      );
      await flushUpdates();
    },
  };
}

/** Lets pending promises and navigation events finish, with real or fake timers. */
export async function flushUpdates(): Promise<void> {
  // A new screen mounts in the first pass, and appears in the second.
  for (let pass = 0; pass < 2; pass++) {
    await act(async () => {
      const hasFakeTimers = 'clock' in setTimeout;
      await (hasFakeTimers
        ? jest.advanceTimersByTimeAsync(0)
        : new Promise(setImmediate));
    });
  }
}

/** Returns queries for the visible screen. Covered screens stay mounted. */
export function getVisibleScreen() {
  return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

/** Presses the button, radio, switch or checkbox with this accessible name, once it appears. */
export async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(
    await waitFor(() =>
      getVisibleScreen().getByRole(CONTROL_ROLE_PATTERN, {name}),
    ),
  );
  await flushUpdates();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await getVisibleScreen().findByLabelText(label), text);
  await flushUpdates();
}

export async function pressBack(): Promise<void> {
  fireEvent.press(getVisibleScreen().getByTestId(BACK_BUTTON_ID));
  await flushUpdates();
}

export async function selectTab(screenName: ScreenName): Promise<void> {
  fireEvent.press(getVisibleScreen().getByTestId(`tab.${screenName}`));
  await flushUpdates();
}
