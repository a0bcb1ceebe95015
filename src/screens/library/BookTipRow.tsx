import {useNavigation} from '@react-navigation/native';
import {memo, useLayoutEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {TipWithBook} from '../../api/models';
import {Card} from '../../components/Card';
import {TipActions} from '../../components/tips/TipActions';
import {TipContent} from '../../components/tips/TipContent';
import {TipMetadata} from '../../components/tips/TipMetadata';
import {useAppDispatch} from '../../store/hooks';
import {discardTip} from '../../store/library/thunks';
import {MOTION_DURATION_MS, spacing} from '../../theme';
import {formatIsoDate} from '../../utils/dateFormats';
import {SwipeToDelete} from './SwipeToDelete';

const DELETED_SCALE = 0.9;

/** A tip on its book's screen. */
export const BookTipRow = memo(({tip, book}: TipWithBook): ReactNode => {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      {scale: interpolate(opacity.get(), [0, 1], [DELETED_SCALE, 1])},
    ],
  }));

  // The list recycles the faded row of a deleted tip for another tip.
  useLayoutEffect(() => opacity.set(1), [opacity, tip.id]);

  const handleFadeEnd = async (): Promise<void> => {
    await dispatch(discardTip(tip.id));
    // The row is still in the list if the write failed.
    opacity.set(withTiming(1, {duration: MOTION_DURATION_MS}));
  };

  const handleDelete = (): void => {
    opacity.set(
      withTiming(0, {duration: MOTION_DURATION_MS}, () =>
        scheduleOnRN(handleFadeEnd),
      ),
    );
  };

  const renderCard = (isSwiped: boolean): ReactNode => (
    <Card testID="tip-row" style={styles.card}>
      <TipContent
        tip={tip}
        isCompact
        buttonProps={{
          accessibilityHint: t('library.tip.editHint'),
          accessibilityActions: [
            {name: 'delete', label: t('library.tip.delete')},
          ],
          onAccessibilityAction: ({nativeEvent}) =>
            nativeEvent.actionName === 'delete' && handleDelete(),
          onPress: () =>
            !isSwiped && navigation.navigate('TipEditor', {tipId: tip.id}),
          style: styles.textButton,
        }}
      />
      <View style={styles.footer}>
        <TipMetadata tip={tip} fallbackCaption={formatIsoDate(tip.createdAt)} />
        <TipActions tip={tip} book={book} onDelete={handleDelete} />
      </View>
    </Card>
  );

  return (
    <Animated.View style={[styles.row, animatedStyle]}>
      <SwipeToDelete
        itemId={tip.id}
        onDelete={handleDelete}
        renderRow={renderCard}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  card: {gap: spacing.sm, paddingVertical: 0},
  textButton: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    marginBottom: -spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
});
