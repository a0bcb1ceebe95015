import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GradientHeader} from '../../components/GradientHeader';
import {Logo} from '../../components/Logo';
import {spacing} from '../../theme';

const FULL_HEADER_MINIMUM_WINDOW_HEIGHT = 740;

interface SignInHeaderProps {
  isKeyboardVisible: boolean;
}

export function SignInHeader({
  isKeyboardVisible,
}: SignInHeaderProps): ReactNode {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const isCompact =
    isKeyboardVisible || height < FULL_HEADER_MINIMUM_WINDOW_HEIGHT;

  return (
    <GradientHeader style={!isCompact && styles.header}>
      <View style={isCompact ? styles.compactBrand : styles.brand}>
        <Logo size={isCompact ? 44 : 92} />
        <AppText
          role="heading"
          variant="screenTitle"
          color="onHeader"
          maxFontSizeMultiplier={1.2}
          style={!isCompact && styles.name}>
          {t('common.appName')}
        </AppText>
      </View>
      {!isKeyboardVisible && (
        <AppText
          variant={isCompact ? 'secondary' : 'body'}
          color="onHeaderSecondary"
          isCentered>
          {t('auth.tagline')}
        </AppText>
      )}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.xxl + spacing.sm},
  brand: {alignItems: 'center', marginTop: spacing.xxl},
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  name: {fontSize: 38, lineHeight: 48},
});
