import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {SkippedGroup} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {Sheet} from '../../components/Sheet';
import {spacing} from '../../theme';

interface SkippedEntriesProps {
  groups: SkippedGroup[];
}

/** A summary row that opens the count and the explanation of each reason. */
export function SkippedEntries({groups}: SkippedEntriesProps): ReactNode {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('transfer.skipped.title', {
    count: groups.reduce((total, group) => total + group.count, 0),
  });

  return (
    <View>
      <ListSection>
        <ListRow
          icon="information-outline"
          title={title}
          subtitle={groups
            .map(({reason}) => t(`transfer.skipped.${reason}.name`))
            .join('\u00A0· ')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListSection>
      <Sheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {groups.map(({reason, count, examples}) => (
            <View key={reason} accessible style={styles.group}>
              <View style={styles.heading}>
                <AppText variant="bodyStrong" style={styles.name}>
                  {t(`transfer.skipped.${reason}.name`)}
                </AppText>
                <AppText variant="bodyStrong">
                  {t('transfer.number', {count})}
                </AppText>
              </View>
              <AppText variant="secondary">
                {t(`transfer.skipped.${reason}.explanation`)}
              </AppText>
              {examples.length > 0 && (
                <AppText variant="caption" color="textSecondary">
                  {examples.join(' · ')}
                </AppText>
              )}
            </View>
          ))}
        </ScrollView>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm},
  group: {gap: spacing.xs},
  heading: {flexDirection: 'row', gap: spacing.md},
  name: {flex: 1},
});
