import {useRecyclingState} from '@shopify/flash-list';
import {useLayoutEffect} from 'react';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MOTION_DURATION_MS} from '../../theme';

const ACTIVATION_DISTANCE = 10;
/** A released row snaps to the end that is nearest after this time at its velocity. */
const PROJECTION_SECONDS = 0.05;

interface SwipeGesture {
  gesture: PanGesture;
  /** From `-revealedWidth` to 0. */
  offset: SharedValue<number>;
  /** True from the start of a swipe until the row has closed. */
  isRevealed: boolean;
  closeRow: () => void;
}

/** Tracks the leftward swipe of a list row. A new `itemId` resets it. */
export function useSwipeGesture(
  itemId: string,
  revealedWidth: number,
): SwipeGesture {
  const offset = useSharedValue(0);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);

  useLayoutEffect(() => offset.set(0), [itemId, offset]);

  const closeRow = (): void => {
    'worklet';
    offset.set(
      withTiming(0, {duration: MOTION_DURATION_MS}, isFinished => {
        if (isFinished) {
          scheduleOnRN(setIsRevealed, false);
        }
      }),
    );
  };

  const gesture = usePanGesture({
    // A closed row leaves rightward drags to the swipe-back gesture of iOS.
    activeOffsetX: isRevealed
      ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]
      : -ACTIVATION_DISTANCE,
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsRevealed, true);
    },
    onUpdate: ({changeX}) => {
      'worklet';
      offset.set(clamp(offset.get() + changeX, -revealedWidth, 0));
    },
    onDeactivate: ({velocityX}) => {
      'worklet';
      if (offset.get() + velocityX * PROJECTION_SECONDS < -revealedWidth / 2) {
        offset.set(withTiming(-revealedWidth, {duration: MOTION_DURATION_MS}));
      } else {
        closeRow();
      }
    },
  });

  return {gesture, offset, isRevealed, closeRow};
}
