import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { brandColors, sizes } from '../../theme';

export function LogoMark({ size = sizes.control }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 52 52">
        <Rect width={52} height={52} rx={13} fill={brandColors.white} />
        <Path d="M19.5 5h13L44 43H8z" fill={brandColors.beam} />
        <Circle cx={26} cy={23} r={6.5} fill={brandColors.orange} />
        <Path d="M14.5 43a11.5 11 0 0 1 23 0z" fill={brandColors.purple} />
      </Svg>
    </View>
  );
}
