import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useColors} from '../theme';

/** A half sun with two halos in the bottom right corner. It scales with its parent's width. */
export function Sunrise(): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 140 92">
        <Circle cx={92} cy={98} r={92} fill={colors.onHeader} opacity={0.07} />
        <Circle cx={92} cy={98} r={66} fill={colors.onHeader} opacity={0.12} />
        <Circle cx={92} cy={98} r={41} fill={colors.headerAccent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '36%',
    maxWidth: 160,
    aspectRatio: 140 / 92,
  },
});
