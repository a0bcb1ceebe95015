import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

interface PageIntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The heading above a short form or a confirmation page. */
export function PageIntroduction({
  icon,
  tone,
  title,
  message,
}: PageIntroductionProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <AppText role="heading" variant="stateTitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.sm, padding: spacing.sm},
  message: {alignSelf: 'stretch'},
});
