import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SectionHeader} from '../../components/SectionHeader';
import {spacing} from '../../theme';

interface InsightSectionProps {
  children: ReactNode;
}

export function InsightSection({children}: InsightSectionProps): ReactNode {
  const {t} = useTranslation();

  return (
    <View style={styles.section}>
      <SectionHeader title={t('today.insights.title')} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, marginTop: spacing.sm},
});
