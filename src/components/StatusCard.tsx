import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {spacing, type Tone} from '../theme';

interface StatusCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: StatusCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
