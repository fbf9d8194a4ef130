import type { CallVideoViewProps } from '@rolelight/frontend/src/services/room/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import { isLocalFakeStream } from './FakeStream';

// These stand in for camera pixels, so they do not follow the theme.
const LOCAL_COLORS = { backdrop: '#37235C', figure: '#7E22CE' };
const REMOTE_COLORS = { backdrop: '#2B2644', figure: '#473D69' };

export function SilhouetteVideoView({ stream }: CallVideoViewProps): ReactElement {
  const { backdrop, figure } = isLocalFakeStream(stream) ? LOCAL_COLORS : REMOTE_COLORS;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}>
      <Svg width="100%" height="100%" viewBox="-100 0 300 170" preserveAspectRatio="xMidYMax slice">
        <Circle cx={50} cy={66} r={20} fill={figure} />
        <Ellipse cx={50} cy={165} rx={62} ry={73} fill={figure} />
      </Svg>
    </View>
  );
}
