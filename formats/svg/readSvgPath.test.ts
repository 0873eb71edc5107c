import fc from 'fast-check';
import * as v from 'valibot';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {formatPath, getPathBounds} from '../../domain/plot/geometry/path';
import {createCustomSymbol} from '../../domain/plot/symbols/createCustomSymbol';
import {createTask} from '../../domain/tasks/Task';
import {customSymbolSchema} from '../showfile/plotSchemas';
import {readSvgPath, SvgError} from './readSvgPath';

const LINE = '<line x2="10" y2="5"/>';

async function readSvg(text: string) {
  const fileStore = createMemoryFileStore();
  await fileStore.writeText('symbol.svg', text);
  return readSvgPath(fileStore, 'symbol.svg', createTask());
}

test.each([
  ['<rect x="1" y="2" width="10" height="4" rx="1"/>', [1, 2, 11, 6]],
  ['<circle cx="5" cy="5" r="3px"/>', [2, 2, 8, 8]],
  ['<ellipse rx="4" ry="2"/>', [-4, -2, 4, 2]],
  ['<polygon points="0,0 8,0 4,6"/>', [0, 0, 8, 6]],
  ['<path d="m1 1h4v3z"/>', [1, 1, 5, 4]],
  [
    `<g transform="translate(100)"><g transform="scale(2)">${LINE}</g></g>`,
    [100, 0, 120, 10],
  ],
  [
    `<defs><symbol id="a">${LINE}</symbol></defs><use href="#a" x="5"/>`,
    [5, 0, 15, 5],
  ],
])('reads the extent of %s', async (content, expectedBounds) => {
  const bounds = getPathBounds(await readSvg(`<svg>${content}</svg>`));

  expect(Object.values(bounds)).toEqual(
    expectedBounds.map(value => expect.closeTo(value)),
  );
});

test.each([
  [
    'scripts, text and images',
    `<svg onload="a()"><script>a()</script><text>Hi</text><image href="a.png" width="99"/>${LINE}</svg>`,
  ],
  [
    'hidden shapes',
    `<svg><g style="display: none"><circle r="50"/></g>${LINE}</svg>`,
  ],
  [
    'a use element that refers to its parent',
    `<svg><g id="a">${LINE}<use href="#a"/></g></svg>`,
  ],
  [
    'a byte order mark and declared entities',
    `\ufeff<?xml version="1.0"?><!DOCTYPE svg [<!ENTITY ns_ai "x">]><svg xmlns:i="&ns_ai;"><title>Bühne</title>${LINE}</svg>`,
  ],
])('keeps only the visible shapes of a file with %s', async (_name, text) => {
  expect(formatPath(await readSvg(text))).toBe('M0 0 L10 5 ');
});

test.each([
  ['notSvg', '%PDF-1.7'],
  ['noShapes', '<svg><text>Logo</text></svg>'],
  ['tooLarge', `<svg>${' '.repeat(1_000_000)}</svg>`],
  ['tooComplex', `<svg><path d="M0 0${'l1 1'.repeat(50_000)}"/></svg>`],
] as const)('rejects a file as %s', async (kind, text) => {
  await expect(readSvg(text)).rejects.toEqual(new SvgError(kind));
});

test('gives a valid custom symbol or an SvgError for any path data', async () => {
  const token = fc.oneof(fc.constantFrom(...'MmLlHvCsQtAaz'), {
    weight: 5,
    arbitrary: fc.integer({min: -9, max: 9}),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(token, {maxLength: 30}), async tokens => {
      const path = await readSvg(
        `<svg><path d="M0 0 ${tokens.join(' ')}"/></svg>`,
      ).catch(error => error);
      const customSymbols =
        path instanceof SvgError ? [] : [createCustomSymbol('Test', path, 1)];
      expect(v.parse(v.array(customSymbolSchema), customSymbols)).toEqual(
        customSymbols,
      );
    }),
    {seed: 6},
  );
});
