import {createTestCue, createTestEffect} from '../../test/console/testRig';
import {copyConsoleRecords} from './copyConsoleRecords';
import {parseConsoleRecords} from './recordSchemas';

const effect = createTestEffect({patchEntryIds: ['old', 'removed']});
const cue = createTestCue({
  levels: {old: {Dimmer: 1}, removed: {Dimmer: 1}},
  effectIds: [effect.id],
});
const records = {palettes: [], presets: [], effects: [effect], cues: [cue]};

test('a copy refers only to copied fixtures and effects', () => {
  const copy = copyConsoleRecords(records, 'copy', new Map([['old', 'new']]));

  expect(copy.effects[0].id).not.toBe(effect.id);
  expect(copy.effects[0].patchEntryIds).toEqual(['new']);
  expect(copy.cues[0].levels).toEqual({new: {Dimmer: 1}});
  expect(copy.cues[0].effectIds).toEqual([copy.effects[0].id]);
});

test('accepts records that have been through JSON', () => {
  expect(parseConsoleRecords(JSON.parse(JSON.stringify(records)))).toEqual(
    records,
  );
});

test.each([
  ['levels', {a: {Dimmer: 2}}],
  ['levels', {a: null}],
  ['fadeSeconds', -1],
  ['fadeSeconds', '3'],
  ['effectIds', undefined],
])('names the field when a cue has %s of %j', (field, value) => {
  const cues = [{...cue, [field]: value}];

  expect(() => parseConsoleRecords({...records, cues})).toThrow(
    `cues[0].${field}`,
  );
});
