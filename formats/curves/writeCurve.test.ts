import {createCurve} from '../../domain/curves/records';
import {parseXml} from '../xml/readXml';
import {
  writeCorrectionCsv,
  writeQlcModifier,
  writeReadingsCsv,
} from './writeCurve';

const curve = createCurve({
  name: 'Key <A> & fill',
  points: [
    {dmx: 0, reading: 0},
    {dmx: 153, reading: 200},
    {dmx: 204, reading: 150},
    {dmx: 255, reading: 1000},
  ],
});

const splitLines = (text: string) => text.trim().split(/\r?\n\s*/);

test('writes every reading, and notes the one that goes the wrong way', () => {
  expect(splitLines(writeReadingsCsv(curve))).toEqual([
    'DMX,Percent,Reading (lx),Note',
    '0,0,0,',
    '153,60,200,',
    '204,80,150,Goes the wrong way',
    '255,100,1000,',
  ]);
});

test('writes a correction row for each of the 256 levels', () => {
  const rows = splitLines(writeCorrectionCsv(curve)).slice(1);

  expect(rows).toHaveLength(256);
  expect(rows[51]).toBe('51,153,20,60,200,200');
});

test('starts a QLC+ modifier with its DOCTYPE and escaped name', () => {
  expect(splitLines(writeQlcModifier(curve)).slice(1, 4)).toEqual([
    '<!DOCTYPE ChannelModifier>',
    '<ChannelModifier>',
    '<Name>Key &lt;A&gt; &amp; fill</Name>',
  ]);
});

test('covers every input in a QLC+ modifier', () => {
  const handlers = parseXml(writeQlcModifier(curve)).children.filter(
    ({name}) => name === 'Handler',
  );

  expect([0, 51, 255].map(index => handlers[index].attributes)).toEqual([
    {Original: '0', Modified: '0'},
    {Original: '51', Modified: '153'},
    {Original: '255', Modified: '255'},
  ]);
});
