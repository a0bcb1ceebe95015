import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useColors, type ColorName} from '../theme';

interface LogoProps {
  size: number;
  pageColor?: ColorName;
}

export function Logo({size, pageColor = 'onHeader'}: LogoProps): ReactNode {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path
        d="M27 47a21 21 0 1 1 42 0c-9 0-16 3-21 8c-5-5-12-8-21-8z"
        fill={colors.headerAccent}
      />
      <Path
        d="M48 10v8M22 20l5 6M74 20l-5 6"
        stroke={colors.headerAccent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M10 54c14-5 27-2 36 7v24c-9-8-22-11-36-7zM86 54c-14-5-27-2-36 7v24c9-8 22-11 36-7z"
        fill={colors[pageColor]}
      />
    </Svg>
  );
}
