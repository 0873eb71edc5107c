import {LibraryError} from '../../../domain/fixtures/library';
import type {Task} from '../../../domain/tasks/Task';
import type {CoreServices} from '../../../services/CoreServices';
import type {FixtureLibraryServices} from '../../../services/fixture-library';
import {createFixtureLibrary} from '../../../services/fixture-library/createFixtureLibrary';
import {defineControl} from '../../preview/controls';
import {createSampleShareApi, TEST_LOGIN} from './sampleShareApi';

const STEP_DELAY_MS = 100;

const shareControl = defineControl({
  name: 'gdtfShare',
  label: `GDTF Share (${TEST_LOGIN.userName} / ${TEST_LOGIN.password})`,
  values: ['working', 'slow', 'unreachable', 'session-expired'],
});

async function simulateTransfer(task: Task) {
  const stepCount = shareControl.getValue() === 'slow' ? 400 : 3;
  for (let step = 1; step <= stepCount; step++) {
    await new Promise(resolve => setTimeout(resolve, STEP_DELAY_MS));
    await task.yieldIfDue();
    if (shareControl.getValue() === 'unreachable') {
      throw new LibraryError('unreachable', 'Network request failed');
    }
    task.reportProgress(step / stepCount);
  }
}

export function createFixtureLibraryStandIns(
  core: CoreServices,
): FixtureLibraryServices {
  const api = createSampleShareApi(core.fileStore, simulateTransfer);
  shareControl.subscribe(value => {
    if (value === 'session-expired') {
      api.expireSession();
    }
  });
  return {fixtureLibrary: createFixtureLibrary(api, core)};
}
