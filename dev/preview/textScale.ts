import {Dimensions} from 'react-native';
import {defineControl} from './controls';

const textScaleControl = defineControl({
  name: 'textScale',
  label: 'Text size',
  values: ['1', '1.5'],
  needsReload: true,
});

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: {
    maxFontSizeMultiplier?: number;
    allowFontScaling?: boolean;
  } | null;
}

/** react-native-web drops the scaling props, so they are read from the components above the element. */
function getMaxScale(element: Element): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  const props: Fiber['memoizedProps'] = {};
  // A string type is the parent element.
  for (
    let parent = fiber?.return;
    parent && typeof parent.type !== 'string';
    parent = parent.return
  ) {
    Object.assign(props, parent.memoizedProps);
  }
  return props.allowFontScaling === false
    ? 1
    : (props.maxFontSizeMultiplier ?? Infinity);
}

/** Imitates the phone's text size setting, which a browser lacks. */
export function startTextScaling(): void {
  const textScale = Number(textScaleControl.getValue());
  if (textScale === 1) {
    return;
  }
  // react-native-web resets fontScale to 1 whenever the window is resized.
  const setFontScale = () => (Dimensions.get('window').fontScale = textScale);
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[dir="auto"]',
    )) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const scale = Math.min(textScale, getMaxScale(element));
        const {fontSize, lineHeight} = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }
  }).observe(document.body, {childList: true, subtree: true});
}
