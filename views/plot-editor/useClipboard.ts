import {useIntl} from 'react-intl';
import {AccessibilityInfo} from 'react-native';
import {createObservable} from '../../domain/events/Observable';
import {getPivot} from '../../domain/plot/edits/alignElements';
import {
  copyElements,
  createPastedElements,
  type Clipboard,
} from '../../domain/plot/edits/clipboard';
import {isSymbol} from '../../domain/plot/elements';
import {getCenter} from '../../domain/plot/geometry/bounds';
import {movePoint, type Point} from '../../domain/plot/geometry/point';
import {SNAP_DISTANCE, snapToRun} from '../../domain/plot/snapping';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useObservable} from '../../helpers/useObservable';
import {useServices} from '../../services/useServices';
import type {Editor} from './Editor';
import {inspectorMessages} from './inspector/messages';

/** In screen points, from the selection to its copy. */
const PASTE_DISTANCE = 36;

/** It outlives the editor, so that a copy can be pasted into another plot. */
const sharedClipboard = createObservable<Clipboard | null>(null);

/** One symbol goes beside the selection, so that it stays on the pipe. More go below it. */
function getPasteCenter(
  {selection, camera}: Editor,
  {elements}: Clipboard,
): Point {
  const directionDeg = elements.length === 1 && isSymbol(elements[0]) ? 0 : 90;
  return selection.length > 0
    ? movePoint(
        getPivot(selection),
        directionDeg,
        PASTE_DISTANCE / camera.viewport.zoom,
      )
    : getCenter(camera.visibleArea);
}

export function useClipboard(editor: Editor) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const guard = useEntitlementGuard();
  const clipboard = useObservable(sharedClipboard);
  const {plot, context, scene, camera} = editor;

  function copySelection() {
    sharedClipboard.setValue(copyElements(plot, editor.selectedIds));
    haptics.play('success');
    AccessibilityInfo.announceForAccessibility(
      formatMessage(inspectorMessages.copied),
    );
  }

  function pasteElements() {
    if (clipboard) {
      const copies = createPastedElements(
        plot,
        {clipboard, center: getPasteCenter(editor, clipboard)},
        context,
      );
      const tolerance = SNAP_DISTANCE / camera.viewport.zoom;
      editor.add(
        copies.map(copy =>
          isSymbol(copy) && !copy.attachedRunId
            ? snapToRun(scene, copy, tolerance)
            : copy,
        ),
      );
    }
  }

  return {
    canPaste: clipboard !== null,
    copySelection,
    pasteElements: guard(pasteElements),
  };
}
