import {buildEntries, TEST_SHOW, TEST_TYPES} from '../../test/patchBuilders';
import {createTask} from '../tasks/Task';
import {createImportReport} from './ImportReport';
import {createShowContents} from './ShowContents';

test('tells a fixture that lacks one break from an unpatched one', async () => {
  const twoBreaks = {fixtureTypeId: 'twoBreak'};
  const contents = createShowContents({
    show: TEST_SHOW,
    fixtureTypes: Object.values(TEST_TYPES),
    patchEntries: buildEntries([
      ['1/1 2/1', twoBreaks],
      ['3/1', twoBreaks],
      ['', twoBreaks],
    ]),
  });

  const {findings} = await createImportReport(
    {contents, unreadableFiles: []},
    createTask(),
  );

  expect(findings).toEqual([
    {kind: 'partlyPatched', fixtureCount: 1, names: ['2']},
    {kind: 'unpatched', fixtureCount: 1, names: ['3']},
  ]);
});
