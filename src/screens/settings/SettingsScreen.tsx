import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {GradientHeader} from '../../components/GradientHeader';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useLegalLinks} from '../../hooks/useLegalLinks';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme';
import {PlanSection} from '../pro/PlanSection';
import {useSyncSummaryText} from '../sync/useSyncSummaryText';
import {PreferencesSection} from './PreferencesSection';
import {ProfileCard} from './ProfileCard';
import {useSignOut} from './useSignOut';

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {device} = useServices();
  const legalLinks = useLegalLinks();
  const syncSummaryText = useSyncSummaryText();
  const {requestSignOut, signOutDialog} = useSignOut();

  return (
    <ScrollScreen
      header={
        <>
          <GradientHeader title={t('common.routes.Settings')} />
          <OfflineBanner />
        </>
      }>
      <ProfileCard />
      <PlanSection />
      <PreferencesSection />
      <ListSection title={t('settings.library')}>
        <ListRow
          icon="tray-arrow-down"
          title={t('common.routes.Import')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="tray-arrow-up"
          title={t('common.routes.Export')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="cloud-sync-outline"
          title={t('common.routes.SyncStatus')}
          value={syncSummaryText}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </ListSection>
      <ListSection title={t('settings.account')}>
        <ListRow
          icon="logout"
          title={t('settings.signOut.label')}
          trailing={null}
          onPress={requestSignOut}
        />
        <ListRow
          icon="trash-can-outline"
          title={t('common.routes.DeleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
      <ListSection title={t('settings.about')}>
        {legalLinks.map(link => (
          <ListRow key={link.title} {...link} />
        ))}
      </ListSection>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        style={styles.version}>
        {t('settings.version', {version: device.appVersion})}
      </AppText>
      {signOutDialog}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  version: {marginVertical: spacing.sm},
});
