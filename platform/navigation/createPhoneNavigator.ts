import uniqueId from 'lodash-es/uniqueId';
import {memo} from 'react';
import {Keyboard} from 'react-native';
import {Navigation, type Layout, type Options} from 'react-native-navigation';
import {createObservable} from '../../domain/events/Observable';
import {
  BACK_BUTTON_ID,
  type AppDefinition,
  type Navigator,
  type Route,
  type Tab,
} from '../../services/Navigator';
import {BAR_IMAGES} from './barImages';
import {createDefaultOptions, createTopBarOptions} from './options';

const SCREEN_COMPONENT_NAME = 'Screen';
const SYSTEM_BACK_BUTTON_IDS = ['RNN.back', 'RNN.hardwareBackButton'];

interface PhoneNavigator extends Navigator {
  /** Registers the screens, and shows the tabs on each launch. */
  start(app: AppDefinition): void;
}

function createScreenLayout(
  screenId: string,
  route: Route,
  options?: Options,
): Layout {
  return {
    component: {
      id: screenId,
      name: SCREEN_COMPONENT_NAME,
      passProps: {route},
      options,
    },
  };
}

function createTabLayout({screenName, label, icon}: Tab): Layout {
  return {
    stack: {
      children: [
        createScreenLayout(uniqueId(screenName), {name: screenName, props: {}}),
      ],
      options: {
        bottomTab: {
          text: label,
          icon: BAR_IMAGES[icon],
          testID: `tab.${screenName}`,
        },
      },
    },
  };
}

export function createPhoneNavigator(): PhoneNavigator {
  const visibleScreenId = createObservable<string | null>(null);
  const openedScreens = new Map<string, {openerId: string; isModal: boolean}>();
  /** A second tap during a transition must not open or close a second screen. */
  const transitioningScreenIds = new Set<string>();
  const subtitledScreenIds = new Set<string>();
  let app: AppDefinition;

  async function runTransition(
    screenId: string,
    transition: () => Promise<unknown>,
  ) {
    if (transitioningScreenIds.has(screenId)) {
      return;
    }
    transitioningScreenIds.add(screenId);
    // On Android the library leaves the keyboard open over the next screen.
    Keyboard.dismiss();
    try {
      await transition();
    } finally {
      transitioningScreenIds.delete(screenId);
    }
  }

  function presentScreen(openerId: string, route: Route) {
    const screenId = uniqueId(route.name);
    const isModal = app.isModal(route.name);
    openedScreens.set(screenId, {openerId, isModal});
    return isModal
      ? Navigation.showModal({
          stack: {children: [createScreenLayout(screenId, route)]},
        })
      : Navigation.push(
          openerId,
          createScreenLayout(screenId, route, {bottomTabs: {visible: false}}),
        );
  }

  /** Resolves to the id of the screen beneath, or undefined for a tab or a closed screen. */
  async function dismissScreen(screenId: string) {
    const screen = openedScreens.get(screenId);
    if (screen) {
      await (screen.isModal
        ? Navigation.dismissModal(screenId)
        : Navigation.pop(screenId));
      openedScreens.delete(screenId);
    }
    return screen?.openerId;
  }

  return {
    visibleScreenId,

    start(appDefinition) {
      app = appDefinition;
      const Screen = ({
        componentId,
        route,
      }: {
        componentId: string;
        route: Route;
      }) => app.renderScreen(componentId, route);
      Navigation.registerComponent(SCREEN_COMPONENT_NAME, () => memo(Screen));

      const events = Navigation.events();
      events.registerComponentDidAppearListener(({componentId}) =>
        visibleScreenId.setValue(componentId),
      );
      events.registerComponentDidDisappearListener(({componentId}) => {
        if (visibleScreenId.getValue() === componentId) {
          visibleScreenId.setValue(null);
        }
      });
      events.registerScreenPoppedListener(({componentId}) =>
        openedScreens.delete(componentId),
      );
      // Android repeats this event whenever it recreates the activity.
      events.registerAppLaunchedListener(() => {
        Navigation.setDefaultOptions(createDefaultOptions(app.colors));
        Navigation.setRoot({
          root: {bottomTabs: {children: app.tabs.map(createTabLayout)}},
        });
      });
    },

    openScreen: (openerId, route) =>
      runTransition(openerId, () => presentScreen(openerId, route)),

    closeScreen: screenId =>
      runTransition(screenId, () => dismissScreen(screenId)),

    replaceScreen: (screenId, route) =>
      runTransition(screenId, async () => {
        const openerId = await dismissScreen(screenId);
        await presentScreen(openerId ?? screenId, route);
      }),

    setTopBar(screenId, topBar) {
      if (topBar.subtitle) {
        subtitledScreenIds.add(screenId);
      }
      // Only an empty text clears a subtitle, but on iOS it also raises the title.
      const subtitle = subtitledScreenIds.has(screenId)
        ? (topBar.subtitle ?? '')
        : undefined;
      Navigation.mergeOptions(
        screenId,
        createTopBarOptions({...topBar, subtitle}, app.colors),
      );
    },

    onButtonPress(screenId, listener) {
      const subscription =
        Navigation.events().registerNavigationButtonPressedListener(
          ({componentId, buttonId}) => {
            if (componentId === screenId) {
              listener(
                SYSTEM_BACK_BUTTON_IDS.includes(buttonId)
                  ? BACK_BUTTON_ID
                  : buttonId,
              );
            }
          },
        );
      return () => subscription.remove();
    },
  };
}
