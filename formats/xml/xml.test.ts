import fc from 'fast-check';
import {createTask} from '../../domain/tasks/Task';
import {parseXml} from './readXml';
import {createElement, formatXml, formatXmlInSteps} from './writeXml';
import {getChildText} from './XmlElement';

test('keeps text and attribute values verbatim', () => {
  const root = parseXml('<a n=" 1.50 "><b> R&amp;B <![CDATA[<1>]]></b></a>');

  expect(root.attributes.n).toBe(' 1.50 ');
  expect(getChildText(root, 'b')).toBe(' R&B <1>');
});

test.each([
  ['a byte order mark', '\ufeff<?xml version="1.0"?><a/>'],
  ['a NUL after the root', '<a/>\n\0'],
])('accepts %s', (_name, text) => {
  expect(parseXml(text).name).toBe('a');
});

test('leaves out skipped elements with their descendants', () => {
  const root = parseXml('<a><b><c/></b><c/></a>', {
    skippedNames: new Set(['b']),
  });

  expect(root.children.map(child => child.name)).toEqual(['c']);
});

test.each([
  ['an empty document', '', 1],
  ['a truncated document', '<a>\n<b></b>', 2],
  ['a root that closes too early', '<a>\n\n<b></a>', 3],
  ['a stray closing tag', '<a></b>\n<c/></a>', 1],
  ['a declared entity', '<!DOCTYPE a [<!ENTITY e "x">]><a>&e;</a>', 1],
])('rejects %s with its line number', (_name, text, lineNumber) => {
  expect(() => parseXml(text)).toThrow(
    `"kind":"malformedXml","lineNumber":${lineNumber}`,
  );
});

test('limits nesting to 256 levels', () => {
  const createNested = (depth: number) =>
    '<a>'.repeat(depth) + '</a>'.repeat(depth);

  expect(parseXml(createNested(256)).name).toBe('a');
  expect(() => parseXml(createNested(257))).toThrow('nestingTooDeep');
});

test('writes any text so that it reads back as that text', () => {
  const texts = fc.string({unit: fc.constantFrom(...'<>&"\'\n\r\t ]aŁ💡')});

  fc.assert(
    fc.property(texts, text => {
      expect(
        parseXml(formatXml(createElement('a', {text}, text))),
      ).toMatchObject({attributes: {text}, text});
    }),
    {seed: 1},
  );
});

test('drops the control characters that XML cannot hold', () => {
  expect(parseXml(formatXml(createElement('a', {}, 'x\u0007y'))).text).toBe(
    'xy',
  );
});

test('writes every element of a document that takes several steps', async () => {
  const root = createElement('a', {}, Array(1200).fill(createElement('b')));

  expect(
    parseXml(await formatXmlInSteps(root, createTask())).children,
  ).toHaveLength(1200);
});
