import {useLayoutEffect} from 'react';
import type {Preview} from '../../../domain/plot/Preview';
import type {Editor} from '../Editor';

/** Shows the tool's guides on the canvas for as long as the tool is mounted. */
export function useToolPreview(
  {toolPreview}: Editor,
  {
    portSignal,
    referenceLine,
    snap,
  }: Pick<Preview, 'portSignal' | 'referenceLine' | 'snap'>,
): void {
  useLayoutEffect(() => {
    toolPreview.setValue({portSignal, referenceLine, snap});
    return () => toolPreview.setValue({});
  }, [portSignal, referenceLine, snap, toolPreview]);
}
