import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/profile/selectors';
import {createThemedStyles, radii, sizes, spacing} from '../../theme';

export function ProfileCard(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);

  if (!profile?.name) {
    return null;
  }

  const {name, email} = profile;
  const [initial] = Array.from(name.toUpperCase());

  return (
    <Touchable
      aria-label={t('settings.editProfile', {name, email})}
      onPress={() => navigation.navigate('Profile')}>
      <Card style={styles.card}>
        <View style={styles.avatar}>
          <AppText variant="cardTitle" color="primary" allowFontScaling={false}>
            {initial}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {email}
          </AppText>
        </View>
        <Icon name="chevron-right" size={22} />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  texts: {flex: 1},
}));
