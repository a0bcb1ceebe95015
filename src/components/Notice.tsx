import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radii, spacing, tones, useColors, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface NoticeProps {
  icon: IconName;
  /** A bold lead-in before `message`. */
  title?: string;
  message: string;
  tone?: Tone;
  action?: {label: string; onPress: () => void};
}

/** An inline message, announced to screen readers when it appears. */
export function Notice({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const {foreground, background} = tones[tone];
  useAnnouncement(title ? `${title} ${message}` : message);

  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText
        role={tone === 'error' ? 'alert' : undefined}
        variant="secondary"
        style={styles.message}>
        {title !== undefined && (
          <AppText variant="label">{`${title} `}</AppText>
        )}
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={foreground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  message: {flex: 1},
  action: {justifyContent: 'center', margin: -spacing.lg, padding: spacing.lg},
});
