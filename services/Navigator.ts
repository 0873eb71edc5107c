import type {Observable, Unsubscribe} from '../domain/events/Observable';
import type {BarIconName} from './barIcons';
import type {ScreenName, ScreenProps} from './screens';

export const BACK_BUTTON_ID = 'back';

export interface BarItem {
  id: string;
  /** Shown when there is no icon, and always read by screen readers. */
  label: string;
  icon?: BarIconName;
  isDisabled?: boolean;
}

export interface TopBar {
  title: string;
  subtitle?: string;
  leftButton?: BarItem;
  /** From left to right. */
  rightButtons: BarItem[];
  /** Turns the back swipe off, and reports Back as BACK_BUTTON_ID. */
  isBackIntercepted: boolean;
  isHidden?: boolean;
}

export interface Route<Name extends ScreenName = ScreenName> {
  name: Name;
  props: ScreenProps[Name];
}

export interface Navigator {
  /** Null during a transition. */
  visibleScreenId: Observable<string | null>;
  /** Opens route above the screen openerId. */
  openScreen(openerId: string, route: Route): Promise<void>;
  closeScreen(screenId: string): Promise<void>;
  replaceScreen(screenId: string, route: Route): Promise<void>;
  setTopBar(screenId: string, topBar: TopBar): void;
  onButtonPress(
    screenId: string,
    listener: (buttonId: string) => void,
  ): Unsubscribe;
}

export interface Tab {
  screenName: ScreenName;
  label: string;
  icon: BarIconName;
}

export interface NavigationColors {
  bar: string;
  barText: string;
  barTextMuted: string;
  selectedTab: string;
  background: string;
}

/** Everything that a navigator needs in order to show the app. */
export interface AppDefinition {
  tabs: Tab[];
  colors: NavigationColors;
  isModal(name: ScreenName): boolean;
  /** Renders a screen inside the app's providers. */
  renderScreen(screenId: string, route: Route): React.ReactElement;
}
