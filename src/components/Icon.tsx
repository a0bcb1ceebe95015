import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactNode} from 'react';
import {useColors, type ColorName} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The enclosing control provides the accessible name. */
export const Icon = memo(
  ({name, size = 24, color = 'textSecondary'}: IconProps): ReactNode => {
    const colors = useColors();

    return (
      <MaterialDesignIcons
        aria-hidden
        name={name}
        size={size}
        color={colors[color]}
      />
    );
  },
);
