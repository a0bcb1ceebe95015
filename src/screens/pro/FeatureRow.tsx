import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconCircle} from '../../components/IconCircle';
import {spacing} from '../../theme';

interface FeatureRowProps extends ComponentProps<typeof IconCircle> {
  title: string;
  description: string;
}

export function FeatureRow({
  title,
  description,
  ...iconProps
}: FeatureRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconCircle {...iconProps} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
});
