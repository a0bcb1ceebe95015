import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type {Tip} from '../../api/models';
import {useAppDispatch} from '../../store/hooks';
import {setTipFavorite} from '../../store/library/thunks';
import {MOTION_DURATION_MS, sizes} from '../../theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

const PEAK_SCALE = 1.35;
const PHASE_TIMING = {duration: MOTION_DURATION_MS / 2};

interface FavoriteButtonProps {
  tip: Tip;
}

export function FavoriteButton({tip}: FavoriteButtonProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  const handlePress = (): void => {
    if (!tip.isFavorite) {
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, PHASE_TIMING),
          withTiming(1, PHASE_TIMING),
        ),
      );
    }
    dispatch(setTipFavorite(tip.id, !tip.isFavorite));
  };

  return (
    <Touchable
      role="checkbox"
      aria-label={t('library.tip.favorite')}
      aria-checked={tip.isFavorite}
      onPress={handlePress}
      style={styles.button}>
      <Animated.View style={animatedStyle}>
        <Icon
          name={tip.isFavorite ? 'heart' : 'heart-outline'}
          color={tip.isFavorite ? 'primary' : 'textSecondary'}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
