import {useContext, useEffect, useEffectEvent} from 'react';
import {BACK_BUTTON_ID, type TopBar, type BarItem} from '../services/Navigator';
import {useServices} from '../services/useServices';
import {ScreenIdContext} from './navigation';

export interface TopBarAction extends Omit<BarItem, 'id'> {
  onPress: () => void;
}

interface TopBarDeclaration extends Pick<
  TopBar,
  'title' | 'subtitle' | 'isHidden'
> {
  /** For a modal screen, which has no back button. */
  leftButton?: TopBarAction;
  rightButtons?: TopBarAction[];
  /** Called instead of closing the screen. It also turns the back swipe off. */
  onBack?: () => void;
}

/** Declares the screen's top bar. Call it from one mounted component per screen. */
export function useTopBar({onBack, ...declaration}: TopBarDeclaration): void {
  const {navigator} = useServices();
  const screenId = useContext(ScreenIdContext);

  const leftButton = declaration.leftButton && {
    ...declaration.leftButton,
    id: 'left',
  };
  const rightButtons = (declaration.rightButtons ?? []).map(
    (button, index) => ({...button, id: `right${index}`}),
  );
  // Serializing drops the handlers, so the native bar updates only when its appearance changes.
  const topBarJson = JSON.stringify({
    ...declaration,
    leftButton,
    rightButtons,
    isBackIntercepted: onBack !== undefined,
  } satisfies TopBar);

  useEffect(() => {
    navigator.setTopBar(screenId, JSON.parse(topBarJson));
  }, [navigator, screenId, topBarJson]);

  const handlePress = useEffectEvent((buttonId: string) => {
    if (buttonId === BACK_BUTTON_ID) {
      onBack?.();
    } else {
      [leftButton, ...rightButtons]
        .find(button => button?.id === buttonId)
        ?.onPress();
    }
  });

  useEffect(
    () => navigator.onButtonPress(screenId, buttonId => handlePress(buttonId)),
    [navigator, screenId],
  );
}
