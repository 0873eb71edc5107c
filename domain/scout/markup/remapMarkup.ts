import {findTextEdit} from '../text/editing';
import type {Mark} from './Mark';

/** Keeps marks on their words after an edit. A highlight whose words were all deleted is removed. */
export function remapMarkup(
  markup: Mark[],
  oldBody: string,
  newBody: string,
): Mark[] {
  const edit = findTextEdit(oldBody, newBody);
  const shift = newBody.length - oldBody.length;

  function mapStart(index: number): number {
    if (index >= edit.end) {
      return index + shift;
    }
    return index <= edit.start ? index : edit.end + shift;
  }

  function mapEnd(index: number): number {
    if (index <= edit.start) {
      return index;
    }
    return index >= edit.end ? index + shift : edit.start;
  }

  return markup.flatMap((mark): Mark[] => {
    if (mark.kind === 'textHighlight') {
      const range = {start: mapStart(mark.start), end: mapEnd(mark.end)};
      return range.start < range.end ? [{...mark, ...range}] : [];
    }
    return [
      mark.anchorIndex === null
        ? mark
        : {...mark, anchorIndex: mapStart(mark.anchorIndex)},
    ];
  });
}
