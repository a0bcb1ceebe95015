import {Divider} from '@rneui/themed';
import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useColors} from '../theme';
import {AppText} from './AppText';
import {Card} from './Card';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A titled card of rows with a divider between each two children. */
export function ListSection({title, children}: ListSectionProps): ReactNode {
  const colors = useColors();

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="captionStrong"
          color="textSecondary"
          style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider width={1} color={colors.divider} />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  title: {marginTop: spacing.sm, marginHorizontal: spacing.xs},
  card: {padding: 0},
});
