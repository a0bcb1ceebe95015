import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useLegalLinks} from '../../hooks/useLegalLinks';
import {sizes, spacing} from '../../theme';

export function LegalAgreement(): ReactNode {
  const {t} = useTranslation();
  const legalLinks = useLegalLinks();

  return (
    <View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('auth.agreement')}
      </AppText>
      <View style={styles.links}>
        {legalLinks.map(({title, onPress}) => (
          <Touchable
            key={title}
            role="link"
            onPress={onPress}
            style={styles.link}>
            <AppText variant="captionStrong" color="primary">
              {title}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: -spacing.md,
  },
  link: {justifyContent: 'center', minHeight: sizes.touchTarget},
});
