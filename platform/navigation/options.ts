import {
  OptionsModalPresentationStyle,
  type Options,
  type OptionsTopBarBackButton,
  type OptionsTopBarButton,
} from 'react-native-navigation';
import {
  BACK_BUTTON_ID,
  type NavigationColors,
  type TopBar,
  type BarItem,
} from '../../services/Navigator';
import {BAR_IMAGES} from './barImages';

function createBackButtonOptions(
  colors: NavigationColors,
): OptionsTopBarBackButton {
  return {
    id: BACK_BUTTON_ID,
    testID: BACK_BUTTON_ID,
    color: colors.barText,
    showTitle: false,
    // The long-press menu on iOS would pop a screen that intercepts Back.
    enableMenu: false,
  };
}

export function createDefaultOptions(colors: NavigationColors): Options {
  return {
    // Under any other style the screen beneath gets no disappear event.
    modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
    layout: {
      backgroundColor: colors.bar,
      componentBackgroundColor: colors.background,
    },
    statusBar: {backgroundColor: colors.bar, style: 'light'},
    navigationBar: {backgroundColor: colors.bar},
    topBar: {
      // The bars are dark in both themes, so the system's materials on them must be too.
      barStyle: 'black',
      background: {color: colors.bar},
      noBorder: true,
      elevation: 0,
      animateRightButtons: false,
      title: {color: colors.barText, fontSize: 18, fontWeight: '600'},
      subtitle: {color: colors.barTextMuted, fontSize: 13},
      backButton: createBackButtonOptions(colors),
      leftButtonColor: colors.barText,
      rightButtonColor: colors.barText,
      rightButtonDisabledColor: colors.barTextMuted,
    },
    bottomTabs: {
      barStyle: 'black',
      backgroundColor: colors.bar,
      titleDisplayMode: 'alwaysShow',
      // Preloading creates windows that have no scene on iOS.
      tabsAttachMode: 'onSwitchToTab',
    },
    bottomTab: {
      iconColor: colors.barTextMuted,
      textColor: colors.barTextMuted,
      selectedIconColor: colors.selectedTab,
      selectedTextColor: colors.selectedTab,
    },
  };
}

function createButtonOptions(button: BarItem): OptionsTopBarButton {
  return {
    id: button.id,
    text: button.label,
    accessibilityLabel: button.label,
    icon: button.icon && BAR_IMAGES[button.icon],
    enabled: !button.isDisabled,
    allCaps: false,
    showAsAction: 'always',
  };
}

export function createTopBarOptions(
  topBar: TopBar,
  colors: NavigationColors,
): Options {
  const closesOnBack = !topBar.isBackIntercepted;
  return {
    popGesture: closesOnBack,
    hardwareBackButton: {
      popStackOnPress: closesOnBack,
      dismissModalOnPress: closesOnBack,
    },
    topBar: {
      visible: !topBar.isHidden,
      title: {text: topBar.title},
      subtitle: {text: topBar.subtitle},
      // Android redraws the button from these options alone.
      backButton: {
        ...createBackButtonOptions(colors),
        popStackOnPress: closesOnBack,
      },
      // An empty list would remove Android's back button.
      ...(topBar.leftButton && {
        leftButtons: [createButtonOptions(topBar.leftButton)],
      }),
      // The library lays buttons out from the right edge.
      rightButtons: topBar.rightButtons.map(createButtonOptions).reverse(),
    },
  };
}
