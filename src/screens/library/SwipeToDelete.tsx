import {useRecyclingState} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, radii, spacing} from '../../theme';

const ACTION_WIDTH = 88;

interface SwipeToDeleteProps {
  /** The row closes when a list recycles it for another id. */
  itemId: string;
  onDelete: () => void;
  renderRow: (isRevealed: boolean) => ReactNode;
}

export function SwipeToDelete({
  itemId,
  onDelete,
  renderRow,
}: SwipeToDeleteProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);

  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  // A covered button would still receive screen reader focus, so it mounts with the swipe.
  const renderRightActions = (): ReactNode => (
    <View style={styles.action}>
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
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      // A closed row leaves rightward drags to the swipe-back gesture of iOS.
      dragOffsetFromLeft={isRevealed ? undefined : width}
      overshootFriction={8}
      renderRightActions={renderRightActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}>
      {renderRow(isRevealed)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {overflow: 'visible'},
  action: {width: ACTION_WIDTH, paddingLeft: spacing.sm},
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
