import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motionDurationsMs } from '../../../theme';

const DRAG_START_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SheetMotion {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** `withTiming` jumps to its end value when the system's reduced-motion setting is on. */
export function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(
      isVisible
        ? withTiming(1, { duration: motionDurationsMs.enter, easing: Easing.out(Easing.cubic) })
        : withTiming(0, { duration: motionDurationsMs.exit }),
    );
  }, [isVisible, openFraction]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => {
      dragDistance.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      // Also after a close request, because onClose may keep the sheet open to ask about unsaved text.
      dragDistance.set(withTiming(0, { duration: motionDurationsMs.enter }));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragDistance.get() }],
  }));

  return { backdropStyle, panelStyle, dragGesture };
}
