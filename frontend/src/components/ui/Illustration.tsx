import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';
import * as scenes from './illustrations/scenes';

const WIDTH = 160;
const HEIGHT = 128;

// In a shorter window, the full size pushes the action under an illustration out of view.
const FULL_SIZE_MIN_WINDOW_HEIGHT = 640;
const COMPACT_SCALE = 0.65;

const SCENES_BY_NAME = {
  jobs: scenes.JobsScene,
  search: scenes.SearchScene,
  saved: scenes.SavedScene,
  applications: scenes.ApplicationsScene,
  interviews: scenes.InterviewsScene,
  feedback: scenes.FeedbackScene,
  education: scenes.EducationScene,
  video: scenes.VideoScene,
  document: scenes.DocumentScene,
  privacy: scenes.PrivacyScene,
  offline: scenes.OfflineScene,
  error: scenes.ErrorScene,
};

export type IllustrationName = keyof typeof SCENES_BY_NAME;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const scale = useWindowDimensions().height < FULL_SIZE_MIN_WINDOW_HEIGHT ? COMPACT_SCALE : 1;
  const Scene = SCENES_BY_NAME[name];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={80} cy={64} r={62} fill={colors.accentFill} />
        <Scene />
      </Svg>
    </View>
  );
}
