import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import type {Mutation} from '../../store/queue/mutations';
import {spacing} from '../../theme';
import {describeMutation} from './describeMutation';

interface PendingMutationRowProps {
  mutation: Mutation;
}

export function PendingMutationRow({
  mutation,
}: PendingMutationRowProps): ReactNode {
  const {icon, action, subject} = describeMutation(mutation);

  return (
    <Card accessible style={styles.row}>
      <IconCircle icon={icon} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color="textSecondary">
          {action}
        </AppText>
        <AppText variant="tipCompact" numberOfLines={2}>
          {subject}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
});
