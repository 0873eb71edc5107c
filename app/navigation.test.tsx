import {act, fireEvent, within} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {Keyboard, ScrollView} from 'react-native';
import {object} from 'yup';
import {Button} from '../components/Button';
import {FormTextField} from '../components/forms/formFields';
import {FormScreen} from '../components/forms/FormScreen';
import {NameSheet} from '../components/forms/NameSheet';
import {NativePickerField} from '../components/forms/NativePickerField';
import {createNameSchema} from '../components/forms/schemas';
import {NetworkGuard} from '../components/states/NetworkGuard';
import {PermissionGuard} from '../components/states/PermissionGuard';
import {SwipeRow} from '../components/SwipeRow';
import {Text} from '../components/Text';
import {useActiveEffect, useNavigation} from '../helpers/navigation';
import {useShowToast} from '../helpers/toast';
import {useEntitlementGuard} from '../helpers/useEntitlementGuard';
import {entitlementChanged} from '../store/subscription/slice';
import {
  fillField,
  flushUpdates,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
  selectTab,
} from '../test/launchApp';
import {screens} from './screens';

/** Opens Component in place of the About screen. */
async function openTestScreen(
  Component: ComponentType,
  options?: Parameters<typeof launchApp>[0],
) {
  jest.spyOn(screens.About, 'getComponent').mockReturnValue(Component);
  const app = await launchApp(options);
  await app.openScreen('About');
  return app;
}

describe('navigation', () => {
  test.each(['Plots', 'Scouts', 'Fixtures', 'Files'] as const)(
    'switches to the %s tab',
    async screenName => {
      const {services} = await launchApp();

      await selectTab(screenName);

      expect(services.navigator.visibleScreenId.getValue()).toMatch(screenName);
    },
  );

  test('opens one screen on a double tap', async () => {
    const {services} = await launchApp();
    const button = getVisibleScreen().getByRole('button', {name: 'Settings'});

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    await pressBack();

    expect(services.navigator.visibleScreenId.getValue()).toMatch('Toolbox');
  });

  test('dismisses the keyboard when a screen opens', async () => {
    const {openScreen} = await launchApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await openScreen('Settings');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('active effect', () => {
  const cleanUp = jest.fn();
  const effect = jest.fn(() => cleanUp);
  function LiveScreen() {
    useActiveEffect(effect);
    return null;
  }
  beforeEach(() => jest.clearAllMocks());

  test('stops when another screen covers it', async () => {
    const {openScreen} = await openTestScreen(LiveScreen);

    await openScreen('Settings');

    expect(cleanUp).toHaveBeenCalledTimes(1);
  });

  test('restarts on a return to the foreground', async () => {
    const {services} = await openTestScreen(LiveScreen);

    await act(async () => services.lifecycle.isForeground.setValue(false));
    expect(cleanUp).toHaveBeenCalledTimes(1);
    await act(async () => services.lifecycle.isForeground.setValue(true));

    expect(effect).toHaveBeenCalledTimes(2);
  });
});

describe('guards', () => {
  function CameraScreen() {
    return (
      <PermissionGuard permission="camera">
        <Text>Viewfinder</Text>
      </PermissionGuard>
    );
  }
  const openDeniedCamera = () =>
    openTestScreen(CameraScreen, {
      prepare: ({permissions}) => permissions.deniedNames.add('camera'),
    });

  test('links to the system settings after a denial', async () => {
    const {services} = await openDeniedCamera();

    await press('Open Settings');

    expect(services.links.openAppSettings).toHaveBeenCalled();
  });

  test('continues when a permission was granted in the system settings', async () => {
    const {services} = await openDeniedCamera();

    await act(async () => {
      services.lifecycle.isForeground.setValue(false);
      services.permissions.deniedNames.clear();
      services.lifecycle.isForeground.setValue(true);
    });

    expect(getVisibleScreen().getByText('Viewfinder')).toBeOnTheScreen();
  });

  test('explains a denied local network permission', async () => {
    await openTestScreen(() => <NetworkGuard outcome="" />, {
      prepare: ({permissions}) => permissions.deniedNames.add('localNetwork'),
    });

    expect(
      getVisibleScreen().getByText('Allow local network access'),
    ).toBeOnTheScreen();
  });

  test('opens the paywall in place of a guarded action after expiry', async () => {
    const action = jest.fn();
    const {store, services} = await openTestScreen(function CreateScreen() {
      return <Button label="Create" onPress={useEntitlementGuard()(action)} />;
    });
    await act(async () =>
      store.dispatch(
        entitlementChanged({status: 'expired', trialEndsAt: 0, renewsAt: null}),
      ),
    );

    await press('Create');

    expect(action).not.toHaveBeenCalled();
    expect(services.navigator.visibleScreenId.getValue()).toMatch('Paywall');
  });

  test('shows the cause when a screen throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();

    await openTestScreen(() => {
      throw new Error('index is out of range');
    });

    expect(
      getVisibleScreen().getByText(/index is out of range/),
    ).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('form screen', () => {
  const onSubmit = jest.fn();
  function NameForm() {
    return (
      <FormScreen
        title="Show"
        initialValues={{name: ''}}
        schema={object({name: createNameSchema()})}
        onSubmit={onSubmit}>
        <FormTextField name="name" label="Name" />
      </FormScreen>
    );
  }

  test('shows the error of an invalid field instead of submitting', async () => {
    await openTestScreen(NameForm);

    await press('Save');

    expect(getVisibleScreen().getByText('Enter a name')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('asks before Back discards typed text', async () => {
    await openTestScreen(NameForm);
    await fillField('Name', 'Gala');

    await pressBack();

    expect(getVisibleScreen().getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('sheet', () => {
  function RateScreen() {
    return (
      <NativePickerField
        label="Rate"
        options={['24', '25'].map(value => ({value, label: value}))}
        value="24"
        onChange={jest.fn()}
      />
    );
  }

  test('dismisses the keyboard when it opens', async () => {
    await openTestScreen(RateScreen);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await press('Rate');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('keeps the wheel on the chosen row before the new value arrives', async () => {
    await openTestScreen(RateScreen);
    await press('Rate');
    const wheel = getVisibleScreen().UNSAFE_getByProps({selectedIndex: 0});

    fireEvent(wheel, 'change', {nativeEvent: {newIndex: 1, newValue: '25'}});

    expect(wheel.props.selectedIndex).toBe(1);
  });

  test('scrolls its buttons with the body when the height is compact', async () => {
    await openTestScreen(() => (
      <NameSheet title="Rename" onSubmit={jest.fn()} onClose={jest.fn()} />
    ));
    const panel = getVisibleScreen().getByLabelText('Rename');

    fireEvent(panel, 'layout', {nativeEvent: {layout: {height: 140}}});

    const scrollView = within(panel).UNSAFE_getByType(ScrollView);
    expect(within(scrollView).getByText('Save')).toBeOnTheScreen();
  });
});

test('keeps an Undo toast after its screen closes', async () => {
  const onUndo = jest.fn();
  await openTestScreen(function ListScreen() {
    const showToast = useShowToast();
    const {closeScreen} = useNavigation();
    function deleteRow() {
      showToast({message: 'Deleted', onUndo});
      closeScreen();
    }
    return (
      <SwipeRow
        title="Gala"
        actions={[{label: 'Delete', onPress: deleteRow}]}
      />
    );
  });
  await press('Actions for Gala');
  await press('Delete');

  await press('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});
