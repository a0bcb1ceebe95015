import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {showSnackbar} from '../../store/snackbar/slice';
import {sizes, spacing} from '../../theme';

interface LegalLinkProps {
  label: string;
  url: string;
}

export function LegalLink({label, url}: LegalLinkProps): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();
  const dispatch = useAppDispatch();

  const openLink = (): void => {
    links.openUrl(url).catch(() => dispatch(showSnackbar(t('pro.linkFailed'))));
  };

  return (
    <Touchable role="link" onPress={openLink} style={styles.link}>
      <AppText
        variant="caption"
        color="primary"
        isCentered
        maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
