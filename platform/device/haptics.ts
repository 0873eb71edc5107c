import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../../services/device';

const FEEDBACK_TYPES = {
  tick: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {play: kind => trigger(FEEDBACK_TYPES[kind])};
