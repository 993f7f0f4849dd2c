import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { playHaptic } from '@/src/services/haptics';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 88;

/** Calls onDelete, which asks for confirmation, when its content is released far enough to the left. */
export function SwipeToDelete({
  enabled,
  onDelete,
  children,
}: {
  enabled: boolean;
  onDelete(): void;
  /** The content must ignore presses while isSwiping: in a browser, releasing a mouse drag also clicks. */
  children(isSwiping: boolean): ReactNode;
}): ReactElement {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const requestDeletion = (): void => {
    playHaptic('confirm');
    onDelete();
  };

  const pan = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX <= -DELETE_DISTANCE) scheduleOnRN(requestDeletion);
      offset.set(withTiming(0, { duration: 180 }, () => scheduleOnRN(setIsSwiping, false)));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View>
        {isSwiping && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.underlay]}>
            <StatusLabel tone="error" icon="delete" label="Delete" />
          </View>
        )}
        <Animated.View style={offsetStyle}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  underlay: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.errorSurface,
  },
});
