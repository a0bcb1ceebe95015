import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, radii, spacing} from '../../theme';
import {useSwipeGesture} from './useSwipeGesture';

const BUTTON_WIDTH = 80;

interface SwipeToDeleteProps {
  /** The row closes when a list recycles it for another id. */
  itemId: string;
  onDelete: () => void;
  renderRow: (isRevealed: boolean) => ReactNode;
}

/** Gesture Handler's `Swipeable` mounts six animated views and two gestures for each row. */
export function SwipeToDelete({
  itemId,
  onDelete,
  renderRow,
}: SwipeToDeleteProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {gesture, offset, isRevealed, closeRow} = useSwipeGesture(
    itemId,
    BUTTON_WIDTH + spacing.sm,
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  return (
    <View>
      {/* A covered button would still receive screen reader focus, so it mounts with the swipe. */}
      {isRevealed && (
        <Touchable onPress={onDelete} style={styles.button}>
          <Icon name="trash-can-outline" color="onError" />
          <AppText
            variant="captionStrong"
            color="onError"
            maxFontSizeMultiplier={1.4}>
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={animatedStyle}>
          {renderRow(isRevealed)}
          {isRevealed && (
            <Pressable
              role="button"
              aria-label={t('common.cancel')}
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
