import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { getRotationDegrees } from '../../core/geo/direction';
import { useTheme } from '../../ui/theme';
import { motionDurationsMs } from '../../ui/tokens';
import { useServices } from '../shared/useServices';

/** Returns an angle that is not limited to 0–360°, and a function that rotates it along the shorter arc. */
function useAnimatedAngle(initialDegrees: number): [SharedValue<number>, (degrees: number) => void] {
  const duration = useTheme().isMotionReduced ? 0 : motionDurationsMs.transition;
  const angleDegrees = useSharedValue(initialDegrees);
  const targetDegrees = useRef(initialDegrees);
  const rotateTo = useCallback(
    (degrees: number) => {
      targetDegrees.current += getRotationDegrees(targetDegrees.current, degrees);
      angleDegrees.set(withTiming(targetDegrees.current, { duration, easing: Easing.out(Easing.quad) }));
    },
    [angleDegrees, duration],
  );
  return [angleDegrees, rotateTo];
}

interface CompassRotation {
  /** The angle of north from the top of the screen. It stays 0 without a compass. */
  dialDegrees: SharedValue<number>;
  /** The angle of the arrow on the dial. */
  arrowDegrees: SharedValue<number>;
  hasHeading: boolean;
}

/** Follows the compass while the screen is focused. A change of heading causes no render. */
export function useCompassRotation(bearingDegrees: number): CompassRotation {
  const { location } = useServices();
  const [dialDegrees, rotateDial] = useAnimatedAngle(0);
  const [arrowDegrees, rotateArrow] = useAnimatedAngle(bearingDegrees);
  const [hasHeading, setHasHeading] = useState(false);

  useEffect(() => rotateArrow(bearingDegrees), [bearingDegrees, rotateArrow]);
  useFocusEffect(
    useCallback(
      () =>
        location.watchHeading((headingDegrees) => {
          rotateDial(-headingDegrees);
          setHasHeading(true);
        }),
      [location, rotateDial],
    ),
  );

  return { dialDegrees, arrowDegrees, hasHeading };
}
