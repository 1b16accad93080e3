import { useLayoutEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { DURATION } from '../../constants/tokens.js';
import { useDevicePreferences } from '../../contexts/DevicePreferencesContext.js';
import { useCalendarPosition } from '../../contexts/SelectionContext.js';
import { useMonthStepper } from './useMonthStepper.js';

const ACTIVATION_DISTANCE = 16;
const STEP_DISTANCE = 56;
/** A flick counts for the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

/**
 * Returns the horizontal `gesture` that changes the month, and the pages' animated `translateX`.
 */
export function useMonthSwipe(pageWidth) {
  const { month } = useCalendarPosition();
  const stepMonth = useMonthStepper();
  const { isMotionReduced } = useDevicePreferences();
  const [translateX] = useState(() => new Animated.Value(0));

  // The new month's page moves to offset 0 in this commit, and the translation must reset in the
  // same frame. That rules out the native driver.
  useLayoutEffect(() => translateX.setValue(0), [translateX, month]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('month-swipe')
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => translateX.setValue(translationX))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const distance = translationX + velocityX * PROJECTION_SECONDS;
          const isStep = isCompleted && Math.abs(distance) >= STEP_DISTANCE;
          Animated.timing(translateX, {
            toValue: isStep ? Math.sign(distance) * pageWidth : 0,
            duration: isMotionReduced ? 0 : DURATION.medium,
            easing: Easing.out(Easing.quad),
            useNativeDriver: false,
          }).start(() => isStep && stepMonth(-Math.sign(distance)));
        }),
    [stepMonth, isMotionReduced, pageWidth, translateX],
  );

  return { gesture, translateX };
}
