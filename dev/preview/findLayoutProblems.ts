import uniq from 'lodash-es/uniq';
import {MIN_TOUCH_SIZE} from '../../helpers/tokens';

const CONTROL_SELECTOR = [
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    role => `[role="${role}"]`,
  ),
  'input',
  'select',
  'textarea',
].join();
/** react-native-web renders each Text with this attribute. */
const TEXT_SELECTOR = '[dir="auto"]:not(input, textarea)';
/** Cells of a level grid are exempt from MIN_TOUCH_SIZE. */
const DENSE_GRID_SELECTOR = '[role="grid"]';
const WORD_PATTERN = /[\p{L}\p{N}.,:]+/gu;
const TRANSPARENT_COLOR = 'rgba(0, 0, 0, 0)';
/** The part of a line's height, above and below, that holds no glyph. */
const LINE_PADDING_RATIO = 0.15;
const TOLERANCE_PX = 1;

function listAncestors(element: Element): Element[] {
  const parent = element.parentElement;
  return parent ? [parent, ...listAncestors(parent)] : [];
}

function listVisibleElements(root: Element, selector: string): Element[] {
  return [...root.querySelectorAll(selector)].filter(element =>
    element.checkVisibility({opacityProperty: true, visibilityProperty: true}),
  );
}

function getName(element: Element): string {
  return (element.ariaLabel ?? element.textContent).trim();
}

function findControlProblems(control: Element): string[] {
  const name = getName(control);
  const {x, y, width, height} = control.getBoundingClientRect();
  if (!name) {
    return [`Control at ${Math.round(x)}, ${Math.round(y)} has no label`];
  }
  const isUndersized =
    Math.min(width, height) < MIN_TOUCH_SIZE - TOLERANCE_PX / 2 &&
    !control.closest(DENSE_GRID_SELECTOR);
  return isUndersized
    ? [`Control "${name}" is ${Math.round(width)} x ${Math.round(height)} pt`]
    : [];
}

/** Returns the box of the glyphs that are drawn. Text with numberOfLines ends at its own box. */
function getGlyphBox(text: Element): DOMRect {
  const range = new Range();
  range.selectNodeContents(text);
  const content = range.getBoundingClientRect();
  const limit =
    getComputedStyle(text).overflowX === 'visible'
      ? content
      : text.getBoundingClientRect();
  const padding =
    parseFloat(getComputedStyle(text).fontSize) * LINE_PADDING_RATIO;
  return new DOMRect(
    content.x,
    content.y + padding,
    Math.min(content.right, limit.right) - content.x,
    Math.min(content.bottom, limit.bottom) - content.y - 2 * padding,
  );
}

/** True when the text leaves an ancestor's box along an axis on which nothing between them scrolls. */
function isOverflowing(text: Element): boolean {
  const glyphBox = getGlyphBox(text);
  const ancestors = listAncestors(text).filter(
    ancestor => getComputedStyle(ancestor).display !== 'contents',
  );
  const axes = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ] as const;
  return axes.some(([overflow, start, end]) => {
    const scrollerIndex = ancestors.findIndex(ancestor =>
      ['auto', 'scroll'].includes(getComputedStyle(ancestor)[overflow]),
    );
    return ancestors
      .slice(0, scrollerIndex === -1 ? undefined : scrollerIndex)
      .filter(
        ancestor =>
          getComputedStyle(ancestor)[overflow] !== 'visible' ||
          hasBackground(ancestor),
      )
      .map(ancestor => ancestor.getBoundingClientRect())
      .some(
        box =>
          glyphBox[start] < box[start] - TOLERANCE_PX ||
          glyphBox[end] > box[end] + TOLERANCE_PX,
      );
  });
}

function hasBackground(element: Element): boolean {
  return getComputedStyle(element).backgroundColor !== TRANSPARENT_COLOR;
}

function listWrappedWords(text: Element): string[] {
  return [...text.childNodes]
    .filter(node => node instanceof Text)
    .flatMap(node =>
      [...node.data.matchAll(WORD_PATTERN)].filter(({0: word, index}) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return uniq([...range.getClientRects()].map(({y}) => y)).length > 1;
      }),
    )
    .map(([word]) => word);
}

function isIntersecting(first: DOMRect, second: DOMRect): boolean {
  const width =
    Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height =
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return Math.min(width, height) > TOLERANCE_PX;
}

/** True for text on a surface of its own, such as a toast, or in a scroll view that clips it. */
function isSeparatedFrom(text: Element, otherText: Element): boolean {
  return listAncestors(text).some(
    ancestor =>
      !ancestor.contains(otherText) &&
      (hasBackground(ancestor) ||
        getComputedStyle(ancestor).overflowY !== 'visible'),
  );
}

function listOverlappingPairs(texts: Element[]): Element[][] {
  const boxes = new Map(texts.map(text => [text, getGlyphBox(text)]));
  return texts.flatMap((text, index) =>
    texts
      .slice(index + 1)
      .filter(
        otherText =>
          isIntersecting(boxes.get(text)!, boxes.get(otherText)!) &&
          !isSeparatedFrom(text, otherText) &&
          !isSeparatedFrom(otherText, text),
      )
      .map(otherText => [text, otherText]),
  );
}

function getTopLayer(): Element {
  const screen = document.querySelector('[role="main"]')!;
  return [...screen.querySelectorAll('[role="dialog"]')].at(-1) ?? screen;
}

/** Checks the visible screen, or the sheet on top of it. */
export function findLayoutProblems(): string[] {
  const root = getTopLayer();
  const controls = listVisibleElements(root, CONTROL_SELECTOR).filter(
    control => !control.closest('[aria-hidden="true"]'),
  );
  const texts = listVisibleElements(root, TEXT_SELECTOR).filter(getName);
  return uniq([
    ...controls.flatMap(findControlProblems),
    ...texts
      .filter(isOverflowing)
      .map(text => `Text "${getName(text)}" overflows its container`),
    ...texts
      .flatMap(listWrappedWords)
      .map(word => `Word "${word}" wraps across lines`),
    ...listOverlappingPairs(texts).map(
      ([text, otherText]) =>
        `Text "${getName(text)}" overlaps "${getName(otherText)}"`,
    ),
  ]);
}
