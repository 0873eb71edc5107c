import {press} from '../../test/launchApp';
import {
  expectText,
  limitRenderedRows,
  openTool,
} from '../../test/network/openTool';

limitRenderedRows();

test('opens the viewer on the first universe of the chosen protocol', async () => {
  jest.useFakeTimers();
  await openTool('ProtocolDetector');

  await press(/^Art-Net/);
  await press('View levels');

  expectText('0:0:0 · Universe 1');
});
