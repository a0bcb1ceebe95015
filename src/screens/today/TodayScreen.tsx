import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {CollapsingHeaderScrollView} from '../../components/CollapsingHeaderScrollView';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {SyncRefreshControl} from '../../components/SyncRefreshControl';
import {selectLocalDate} from '../../store/device/selectors';
import {useAppSelector} from '../../store/hooks';
import {sizes, spacing, useColors} from '../../theme';
import {TodayContent} from './TodayContent';
import {TodayHeader} from './TodayHeader';

export function TodayScreen(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const {top} = useSafeAreaInsets();
  const localDate = useAppSelector(selectLocalDate);

  return (
    <Screen>
      <CollapsingHeaderScrollView
        // A new date resets the scroll position and the greeting.
        key={localDate}
        refreshControl={
          <SyncRefreshControl
            tintColor={colors.onHeader}
            progressViewOffset={top}
          />
        }
        header={
          <>
            <TodayHeader />
            <OfflineBanner />
          </>
        }
        collapsedHeader={
          <View aria-hidden>
            <View style={styles.titleBar}>
              <AppText
                variant="sectionTitle"
                color="onHeader"
                maxFontSizeMultiplier={1.3}>
                {t('common.routes.Today')}
              </AppText>
            </View>
            <OfflineBanner />
          </View>
        }>
        <TodayContent />
      </CollapsingHeaderScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
