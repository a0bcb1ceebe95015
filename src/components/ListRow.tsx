import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  /** Replaces the chevron of a pressable row. Pass `null` for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** If set, the row is a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  isDestructive = false,
  isDisabled,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'error' : 'primary'}
        />
      )}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText
            color={isDestructive ? 'error' : 'text'}
            style={styles.shrinkable}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" size={22} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
  texts: {flex: 1, paddingVertical: spacing.md},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinkable: {flexShrink: 1},
});
