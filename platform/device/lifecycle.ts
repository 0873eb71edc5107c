import {AppState} from 'react-native';
import {createObservable} from '../../domain/events/Observable';
import type {Lifecycle} from '../../services/device';

export function createLifecycle(): Lifecycle {
  const isForeground = createObservable(AppState.currentState !== 'background');
  // iOS reports 'inactive' under a system alert, while the app keeps running.
  AppState.addEventListener('change', state =>
    isForeground.setValue(state !== 'background'),
  );
  return {isForeground};
}
