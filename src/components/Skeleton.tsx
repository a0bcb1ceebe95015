import {Skeleton as BaseSkeleton} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

interface SkeletonProps {
  width?: number | `${number}%`;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = 6,
}: SkeletonProps): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={{width}}>
      <BaseSkeleton
        height={height}
        animation={isMotionReduced ? 'none' : 'pulse'}
        style={{borderRadius}}
      />
    </View>
  );
}
