import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import type {TipWithBook} from '../../api/models';
import {Chip} from '../../components/Chip';
import {SectionHeader} from '../../components/SectionHeader';
import {TipCard} from '../../components/tips/TipCard';
import {MOTION_DURATION_MS, spacing} from '../../theme';

const STAGGER_DELAY_MS = 40;

interface DailyTipsProps {
  tips: TipWithBook[];
}

export function DailyTips({tips}: DailyTipsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <View style={styles.header}>
        <SectionHeader
          title={t('today.tipsTitle')}
          trailing={
            <Chip
              label={t('today.newTip')}
              leadingIcon="plus"
              onPress={() => navigation.navigate('TipEditor')}
            />
          }
        />
      </View>
      {tips.map(({tip, book}, index) => (
        <Animated.View
          key={tip.id}
          entering={FadeInDown.duration(MOTION_DURATION_MS).delay(
            index * STAGGER_DELAY_MS,
          )}>
          <TipCard tip={tip} book={book} />
        </Animated.View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets the part of the chip's touch target that is taller than its pill.
  header: {marginVertical: -spacing.sm},
});
