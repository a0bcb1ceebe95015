import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, radii} from '../../theme';
import {formatIsoDate} from '../../utils/dateFormats';

/** The props that react-native-calendars passes to its `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: {marked?: boolean; selected?: boolean; today?: boolean};
  onPress?: (date: DateData) => void;
}

export function CalendarDay({
  date,
  state,
  marking = {},
  onPress,
}: CalendarDayProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();

  if (date === undefined) {
    return null;
  }

  const {
    marked: isCompleted = false,
    selected: isSelected = false,
    today: isToday = false,
  } = marking;
  const dateText = formatIsoDate(date.dateString, 'weekday');
  const unselectedColor = isCompleted ? 'accent' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={
        isCompleted
          ? t('today.history.completedDay', {date: dateText})
          : dateText
      }
      aria-checked={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={styles.touchTarget}>
      <View
        style={[
          styles.circle,
          isCompleted && styles.completed,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}>
        <AppText
          variant={isCompleted || isSelected ? 'label' : 'secondary'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.4}>
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    alignSelf: 'stretch',
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  completed: {backgroundColor: colors.accentContainer},
  today: {borderWidth: 2, borderColor: colors.primary},
  selected: {backgroundColor: colors.primary},
}));
