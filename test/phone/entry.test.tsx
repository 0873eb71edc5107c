import './fakeNativeLibraries';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {act, render} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
} from 'react-native-navigation/Mock';
import {fileStore} from '../../platform/files/fileStore';
import {saveRecords} from '../../store/records/thunks';
import {nativeInterfaces} from '../fakes/libraries/showNetwork';
import {flushUpdates, getVisibleScreen} from '../launchApp';
import {openTestStore} from '../openTestStore';
import {buildScreenInputs, SCREEN_PROPS} from './screenInputs';

const FAILURE_TITLE_PATTERN =
  /stopped working|no longer here|Couldn’t open your data|Connect to the show network/;

beforeAll(async () => {
  const {store, persistence, services} = await openTestStore();
  store.dispatch(saveRecords(await buildScreenInputs(fileStore)));
  await persistence.flush();
  await createAsyncStorage('trimheight').setMany(
    Object.fromEntries(services.stateStorage.rows),
  );
  nativeInterfaces.setValue([
    {name: 'en0', isWifi: true, address: '192.0.2.2', prefixLength: 24},
  ]);

  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  mockNativeComponents();
});

/** Returns the texts that a screen shows once it has settled. */
async function readScreenTexts(name: string, props: object): Promise<string[]> {
  await act(() =>
    Navigation.showModal({
      stack: {
        children: [
          {
            component: {
              id: name,
              name: 'Screen',
              passProps: {route: {name, props}},
            },
          },
        ],
      },
    }),
  );
  await flushUpdates();
  const texts = getVisibleScreen()
    .queryAllByText(/\w/)
    .map(element => String(element.props.children));
  await act(() => Navigation.dismissModal(name));
  return texts;
}

// One test, because index.js starts once and its screens unmount when a test ends.
test('index.js opens every screen on the phone services', async () => {
  require('../../index');
  render(<ApplicationMock entryPoint={() => {}} />);
  await flushUpdates();

  const failedScreens: Record<string, string[]> = {};
  for (const [name, props] of Object.entries(SCREEN_PROPS)) {
    const texts = await readScreenTexts(name, props);
    if (texts.length === 0 || FAILURE_TITLE_PATTERN.test(texts.join())) {
      failedScreens[name] = texts;
    }
  }

  expect(failedScreens).toEqual({});
});
