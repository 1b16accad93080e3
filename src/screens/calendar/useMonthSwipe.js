import { useMemo, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { DURATION } from '../../constants/tokens.js';
import { useDevicePreferences } from '../../contexts/DevicePreferencesContext.js';
import { useMonthStepper } from './useMonthStepper.js';

const ACTIVATION_DISTANCE = 16;
const STEP_DISTANCE = 56;
const ENTRANCE_DISTANCE = 32;
/** A flick counts for the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

/** Returns the horizontal `gesture` that changes the month, and the grid's animated style. */
export function useMonthSwipe() {
  const stepMonth = useMonthStepper();
  const { isMotionReduced } = useDevicePreferences();
  const [translateX] = useState(() => new Animated.Value(0));

  const gesture = useMemo(() => {
    function setOffset(offset) {
      if (!isMotionReduced) translateX.setValue(offset);
    }

    return Gesture.Pan()
      .withTestId('month-swipe')
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(({ translationX }) => setOffset(translationX / 2))
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        const distance = translationX + velocityX * PROJECTION_SECONDS;
        if (isCompleted && Math.abs(distance) >= STEP_DISTANCE) {
          const monthCount = distance < 0 ? 1 : -1;
          stepMonth(monthCount);
          setOffset(monthCount * ENTRANCE_DISTANCE);
        }
        Animated.timing(translateX, {
          toValue: 0,
          duration: DURATION.medium,
          useNativeDriver: true,
        }).start();
      });
  }, [stepMonth, isMotionReduced, translateX]);

  return { gesture, swipeStyle: { transform: [{ translateX }] } };
}
