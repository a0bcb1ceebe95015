import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {selectCurrentStreak} from '../../store/history/selectors';
import {useAppSelector} from '../../store/hooks';
import {createThemedStyles, radii, sizes, spacing} from '../../theme';

/** Shows the current streak and opens History. */
export function StreakButton(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const streakLength = useAppSelector(selectCurrentStreak);
  const hasStreak = streakLength > 0;
  const text = hasStreak
    ? t('today.streakDays', {count: streakLength})
    : t('common.routes.History');

  return (
    <Touchable
      aria-label={
        hasStreak ? t('today.historyWithStreak', {streak: text}) : text
      }
      onPress={() => navigation.navigate('History')}
      style={styles.touchTarget}>
      <View style={styles.pill}>
        <Icon
          name={hasStreak ? 'fire' : 'calendar-month'}
          size={18}
          color="headerAccent"
        />
        <AppText variant="label" color="onHeader" maxFontSizeMultiplier={1.4}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 7,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
}));
