import {useState} from 'react';
import {useIsScreenVisible} from '../../helpers/navigation';

/** Holds value while the screen is covered, so that each edit in the editor redraws no thumbnail beneath it. */
export function useValueWhileVisible<Value extends object>(
  value: Value,
): Value {
  const isVisible = useIsScreenVisible();
  const [shownValue, setShownValue] = useState(value);
  if (isVisible && shownValue !== value) {
    setShownValue(value);
  }
  return shownValue;
}
