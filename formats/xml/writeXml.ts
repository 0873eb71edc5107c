import escape from 'lodash-es/escape';
import mapValues from 'lodash-es/mapValues';
import type {Task} from '../../domain/tasks/Task';
import type {XmlElement} from './XmlElement';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const INDENT = '  ';
const LINES_PER_STEP = 500;

const FORBIDDEN_PATTERN =
  // eslint-disable-next-line no-control-regex -- XML 1.0 cannot hold these, even escaped
  /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;
/** A parser normalizes these unless they are character references. */
const WHITESPACE_PATTERN = /[\t\n\r]/g;

/** An undefined attribute is not written. */
export function createElement(
  name: string,
  attributes: Record<string, string | number | undefined> = {},
  content: XmlElement[] | string = [],
): XmlElement {
  const hasText = typeof content === 'string';
  return {
    name,
    attributes: mapValues(attributes, value => value?.toString()),
    children: hasText ? [] : content,
    text: hasText ? content : '',
  };
}

function escapeText(text: string): string {
  return escape(text.replace(FORBIDDEN_PATTERN, '')).replace(
    WHITESPACE_PATTERN,
    character => `&#${character.charCodeAt(0)};`,
  );
}

function formatStartTag({name, attributes}: XmlElement): string {
  const attributeTexts = Object.entries(attributes).map(([key, value]) =>
    value === undefined ? '' : ` ${key}="${escapeText(value)}"`,
  );
  return `<${name}${attributeTexts.join('')}>`;
}

/** Returns a formatter that keeps its own stack, so that it can stop after any line. */
function createFormatter(root: XmlElement) {
  const lines = [DECLARATION];
  const openElements: {element: XmlElement; childIndex: number}[] = [];
  const addLine = (line: string) =>
    lines.push(INDENT.repeat(openElements.length) + line);

  function startElement(element: XmlElement) {
    const startTag = formatStartTag(element);
    if (element.children.length === 0) {
      addLine(`${startTag}${escapeText(element.text)}</${element.name}>`);
    } else {
      addLine(startTag);
      openElements.push({element, childIndex: 0});
    }
  }

  /** Returns true when the document is complete. */
  function addLines(maxLineCount: number): boolean {
    const endCount = lines.length + maxLineCount;
    while (openElements.length > 0 && lines.length < endCount) {
      const current = openElements[openElements.length - 1];
      const child = current.element.children[current.childIndex++];
      if (child) {
        startElement(child);
      } else {
        openElements.pop();
        addLine(`</${current.element.name}>`);
      }
    }
    return openElements.length === 0;
  }

  startElement(root);
  return {addLines, getText: () => `${lines.join('\n')}\n`};
}

/** Formats a short document in one step. */
export function formatXml(root: XmlElement): string {
  const formatter = createFormatter(root);
  formatter.addLines(Infinity);
  return formatter.getText();
}

export async function formatXmlInSteps(
  root: XmlElement,
  task: Task,
): Promise<string> {
  const formatter = createFormatter(root);
  while (!formatter.addLines(LINES_PER_STEP)) {
    await task.yieldIfDue();
  }
  return formatter.getText();
}
