import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {spacing, type Tone} from '../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

const PICTURE_TO_WINDOW_HEIGHT_RATIO = 0.15;

interface StateViewProps {
  icon: IconName | 'logo';
  tone?: Tone;
  title: string;
  message: string;
  /** Action buttons. */
  children?: ReactNode;
}

/** An empty, error or result state. It fills its parent, which must scroll. */
export function StateView({
  icon,
  tone,
  title,
  message,
  children,
}: StateViewProps): ReactNode {
  const {height} = useWindowDimensions();
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <IconCircle
        icon={icon}
        tone={tone}
        size={Math.round(height * PICTURE_TO_WINDOW_HEIGHT_RATIO)}
      />
      <View style={styles.column}>
        <AppText role="heading" variant="stateTitle" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  column: {width: '100%', maxWidth: 400, gap: spacing.md},
});
