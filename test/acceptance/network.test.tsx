import {darkColors} from '../../helpers/tokens';
import {
  expectText,
  getCell,
  limitRenderedRows,
  openTool,
} from '../network/openTool';

limitRenderedRows();

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
});

test('acceptance 7: the DMX Viewer shows the offline message in airplane mode', async () => {
  await openTool('DmxViewer', {
    prepare: ({showNetwork}) => showNetwork.setInterfaces([]),
  });

  expectText('Connect to the show network');
});

test('acceptance 8: channel 10 at 255 on universe 1 shows 255 highlighted in cell 10', async () => {
  const {sendLevels} = await openTool('DmxViewer');

  await sendLevels({10: 255, 512: 0});

  expect(getCell(10)).toHaveTextContent(/255$/);
  expect(getCell(10)).toHaveStyle({backgroundColor: darkColors.accentFill});
  expect(getCell(9)).toHaveStyle({backgroundColor: darkColors.surface});
});
