import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, tones, useColors, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Logo} from './Logo';

interface IconCircleProps {
  icon: IconName | 'logo';
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 40,
}: IconCircleProps): ReactNode {
  const colors = useColors();
  const {foreground, background} = tones[tone];

  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      {icon === 'logo' ? (
        <Logo size={size * 0.66} pageColor={foreground} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
