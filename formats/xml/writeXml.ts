import escape from 'lodash-es/escape';
import mapValues from 'lodash-es/mapValues';
import type {XmlElement} from './XmlElement';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
// eslint-disable-next-line no-control-regex -- XML 1.0 cannot hold these, even escaped
const FORBIDDEN_PATTERN =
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

function formatElement(element: XmlElement, indent: string): string {
  const {name, attributes, children, text} = element;
  const attributeText = Object.entries(attributes)
    .map(([key, value]) =>
      value === undefined ? '' : ` ${key}="${escapeText(value)}"`,
    )
    .join('');
  const content =
    children.length > 0
      ? `\n${children.map(child => formatElement(child, `${indent}  `)).join('')}${indent}`
      : escapeText(text);
  return content
    ? `${indent}<${name}${attributeText}>${content}</${name}>\n`
    : `${indent}<${name}${attributeText}/>\n`;
}

export function formatXml(root: XmlElement): string {
  return `${DECLARATION}\n${formatElement(root, '')}`;
}
