import {useEffect, useState, type ComponentProps} from 'react';
import {SheetButtons} from '../sheets/SheetButtons';

export const CONFIRM_DELAY_MS = 700;

/**
 * A footer whose confirming button is disabled at first. It opens over the
 * button that was just pressed, or unprompted over Blackout, so a double tap or
 * a tap meant for the screen would otherwise confirm.
 */
export function DelayedSheetButtons(
  props: ComponentProps<typeof SheetButtons>,
) {
  const [isDisabled, setIsDisabled] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <SheetButtons {...props} variant="danger" isDisabled={isDisabled} />;
}
