import clamp from 'lodash-es/clamp';
import {useRef} from 'react';
import type {ViewProps} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {formatScaleValue, type LevelScale} from './levelScale';

/** Below the distance at which a scroll view takes the touch. */
const ACTIVE_OFFSET: [number, number] = [-5, 5];
/** A swipe across a bank of faders scrolls it, and must never move one. */
const FAIL_OFFSET: [number, number] = [-6, 6];
/** A short fader still takes this much travel from 0 to full. */
const MIN_TRAVEL = 160;
const ACCESSIBILITY_STEP = 0.05;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export interface LevelControl {
  label: string;
  /** 0..1 */
  level: number;
  scale: LevelScale;
  onChange: (level: number) => void;
}

/** Returns a drag that moves level relative to the touch, and the screen reader's equivalent. */
export function useLevelControl(
  {label, level, scale, onChange}: LevelControl,
  axis: 'horizontal' | 'vertical',
  trackLength: number,
) {
  // The drag keeps its own level, so that it can pass a range that the output skips.
  const dragLevelRef = useRef(level);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId(label)
    .onStart(() => (dragLevelRef.current = level))
    .onChange(({changeX, changeY}) => {
      const distance = axis === 'horizontal' ? changeX : -changeY;
      dragLevelRef.current = clamp(
        dragLevelRef.current + distance / Math.max(trackLength, MIN_TRAVEL),
        0,
        1,
      );
      onChange(dragLevelRef.current);
    });

  const accessibilityProps: ViewProps = {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuetext': formatScaleValue(level, scale),
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction({nativeEvent: {actionName}}) {
      const direction = actionName === 'increment' ? 1 : -1;
      onChange(clamp(level + direction * ACCESSIBILITY_STEP, 0, 1));
    },
  };
  return {
    gesture:
      axis === 'horizontal'
        ? drag.activeOffsetX(ACTIVE_OFFSET).failOffsetY(FAIL_OFFSET)
        : drag.activeOffsetY(ACTIVE_OFFSET).failOffsetX(FAIL_OFFSET),
    accessibilityProps,
  };
}
