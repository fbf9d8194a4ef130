import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';
import * as scenes from './illustrations/scenes';

const SCENES_BY_NAME = {
  jobs: scenes.JobsScene,
  search: scenes.SearchScene,
  saved: scenes.SavedScene,
  applications: scenes.ApplicationsScene,
  interviews: scenes.InterviewsScene,
  feedback: scenes.FeedbackScene,
  video: scenes.VideoScene,
  document: scenes.DocumentScene,
  privacy: scenes.PrivacyScene,
  offline: scenes.OfflineScene,
  error: scenes.ErrorScene,
};

export type IllustrationName = keyof typeof SCENES_BY_NAME;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const Scene = SCENES_BY_NAME[name];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={160} height={128}>
        <Circle cx={80} cy={64} r={62} fill={colors.accentFill} />
        <Scene />
      </Svg>
    </View>
  );
}
