import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE_DP = 6;

/** Reports the position of a tap or a horizontal drag. A vertical drag fails both, which leaves it to the scroll view. */
export function createScrubGesture(onScrub: (xDp: number) => void): ComposedGesture {
  const reportPosition = ({ x }: { x: number }): void => onScrub(x);
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
      .failOffsetY([-ACTIVATION_DISTANCE_DP * 2, ACTIVATION_DISTANCE_DP * 2])
      .onStart(reportPosition)
      .onUpdate(reportPosition),
    Gesture.Tap().runOnJS(true).maxDistance(ACTIVATION_DISTANCE_DP).onStart(reportPosition),
  );
}
