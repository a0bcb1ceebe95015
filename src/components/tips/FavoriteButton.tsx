import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {BounceIn} from 'react-native-reanimated';
import type {Tip} from '../../api/models';
import {useAppDispatch} from '../../store/hooks';
import {setTipFavorite} from '../../store/library/thunks';
import {MOTION_DURATION_MS, sizes} from '../../theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface FavoriteButtonProps {
  tip: Tip;
}

export function FavoriteButton({tip}: FavoriteButtonProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // Only a press animates the heart: not a mount, and not a list that recycles the button.
  const [pressedTipId, setPressedTipId] = useState<string | null>(null);
  const isAnimated = tip.isFavorite && pressedTipId === tip.id;

  const handlePress = (): void => {
    setPressedTipId(tip.isFavorite ? null : tip.id);
    dispatch(setTipFavorite(tip.id, !tip.isFavorite));
  };

  const icon = tip.isFavorite ? (
    <Icon name="heart" color="primary" />
  ) : (
    <Icon name="heart-outline" />
  );

  return (
    <Touchable
      role="checkbox"
      aria-label={t('library.tip.favorite')}
      aria-checked={tip.isFavorite}
      onPress={handlePress}
      style={styles.button}>
      {isAnimated ? (
        <Animated.View entering={BounceIn.duration(MOTION_DURATION_MS)}>
          {icon}
        </Animated.View>
      ) : (
        icon
      )}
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
