import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import {spacing} from '../../theme';

interface FileCardProps {
  name: string;
  description: string;
  children?: ReactNode;
}

export function FileCard({
  name,
  description,
  children,
}: FileCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="file-document-outline" />
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            ellipsizeMode="middle">
            {name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {description}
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
