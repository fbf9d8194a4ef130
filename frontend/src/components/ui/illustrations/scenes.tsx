import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { brandColors, useTheme } from '../../../theme';
import { Panel, Sparkle, Star, TextLine } from './shapes';

const { orange, pink, purple, white } = brandColors;
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function JobsScene(): ReactElement {
  return (
    <G>
      <Panel x={14} y={23} width={120} height={40} />
      <Circle cx={34} cy={43} r={10} fill={purple} />
      <TextLine x={51} y={35} width={66} />
      <TextLine x={51} y={46} width={42} />
      <Panel x={26} y={69} width={120} height={40} />
      <Circle cx={46} cy={89} r={10} fill={orange} />
      <TextLine x={63} y={81} width={66} />
      <TextLine x={63} y={92} width={42} />
    </G>
  );
}

export function SearchScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Panel x={22} y={26} width={100} height={62} />
      <TextLine x={34} y={40} width={62} />
      <TextLine x={34} y={54} width={36} />
      <TextLine x={34} y={68} width={28} />
      <Path d="M117 90l18 18" stroke={orange} strokeWidth={10} {...ROUND_STROKE} />
      <Circle cx={101} cy={74} r={22} fill={colors.illustrationFill} stroke={purple} strokeWidth={7} />
      <Path d="M90 72a11 11 0 0 1 9-9" stroke={pink} strokeWidth={4} {...ROUND_STROKE} />
    </G>
  );
}

export function SavedScene(): ReactElement {
  return (
    <G>
      <Panel x={24} y={32} width={112} height={68} />
      <Circle cx={46} cy={54} r={10} fill={purple} />
      <TextLine x={36} y={72} width={62} />
      <TextLine x={36} y={83} width={40} />
      <Path d="M98 26h24v38l-12-9-12 9z" fill={orange} stroke={orange} strokeWidth={4} strokeLinejoin="round" />
    </G>
  );
}

export function ApplicationsScene(): ReactElement {
  return (
    <G>
      <Path d="M16 104c16 6 32 2 44-14" stroke={orange} strokeWidth={4} strokeDasharray="1 9" {...ROUND_STROKE} />
      <Path d="M72 72l4 28 18-18z" fill={orange} />
      <Path d="M134 22L40 58l32 15 38 22z" fill={purple} stroke={purple} strokeWidth={3} strokeLinejoin="round" />
      <Path d="M128 28L68 71l8 25 5-19z" fill={pink} />
      <Sparkle x={44} y={30} />
    </G>
  );
}

export function InterviewsScene(): ReactElement {
  return (
    <G>
      <Panel x={30} y={24} width={92} height={80} />
      <Path d="M30 46V34a10 10 0 0 1 10-10h72a10 10 0 0 1 10 10v12z" fill={purple} />
      <Path d="M53 18v13M99 18v13" stroke={pink} strokeWidth={6} {...ROUND_STROKE} />
      <Path d="M46 61h8m18 0h8m18 0h8M46 75h8m18 0h8M46 89h8m18 0h8" stroke={pink} strokeWidth={6} {...ROUND_STROKE} />
      <Circle cx={119} cy={94} r={21} fill={orange} />
      <Rect x={107} y={87} width={16} height={14} rx={3} fill={white} />
      <Path d="M125 92l7-4v12l-7-4z" fill={white} />
    </G>
  );
}

export function FeedbackScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Path
        d="M32 24h96a10 10 0 0 1 10 10v50a10 10 0 0 1-10 10H66l-18 16V94H32a10 10 0 0 1-10-10V34a10 10 0 0 1 10-10z"
        fill={colors.illustrationFill}
        stroke={colors.illustrationBorder}
      />
      <Star x={54} y={47} color={orange} />
      <Star x={80} y={47} color={orange} />
      <Star x={106} y={47} color={purple} />
      <TextLine x={40} y={66} width={80} />
      <TextLine x={54} y={77} width={52} />
    </G>
  );
}

export function EducationScene(): ReactElement {
  return (
    <G>
      <Path d="M48 62v24c0 8 15 14 32 14s32-6 32-14V62z" fill={pink} />
      <Path d="M80 30l54 23-54 23-54-23z" fill={purple} stroke={purple} strokeWidth={6} strokeLinejoin="round" />
      <Path d="M80 53l42 9v22" stroke={orange} strokeWidth={4} {...ROUND_STROKE} />
      <Circle cx={122} cy={90} r={7} fill={orange} />
      <Sparkle x={34} y={26} />
    </G>
  );
}

export function VideoScene(): ReactElement {
  return (
    <G>
      <Panel x={24} y={26} width={112} height={76} />
      <Path d="M69 27h22l21 74H48z" fill={pink} opacity={0.5} />
      <Circle cx={80} cy={58} r={13} fill={orange} />
      <Path d="M56 101a24 24 0 0 1 48 0z" fill={purple} />
      <Path d="M34 46V36h10m72 0h10v10m0 36v10h-10m-72 0H34V82" stroke={purple} strokeWidth={3} {...ROUND_STROKE} />
    </G>
  );
}

export function DocumentScene(): ReactElement {
  return (
    <G>
      <Panel x={42} y={14} width={76} height={98} />
      <Circle cx={62} cy={36} r={9} fill={purple} />
      <TextLine x={77} y={33} width={30} />
      <TextLine x={53} y={56} width={54} />
      <TextLine x={53} y={69} width={42} />
      <TextLine x={53} y={82} width={30} />
      <Circle cx={116} cy={96} r={19} fill={orange} />
      <Path d="M116 105V88m-7 7l7-7 7 7" stroke={white} strokeWidth={4} {...ROUND_STROKE} />
    </G>
  );
}

export function PrivacyScene(): ReactElement {
  return (
    <G>
      <Path d="M80 16c12 9 24 12 38 13v30c0 26-15 43-38 53-23-10-38-27-38-53V29c14-1 26-4 38-13z" fill={purple} />
      <Path d="M70 58v-7a10 10 0 0 1 20 0v7" stroke={pink} strokeWidth={5} {...ROUND_STROKE} />
      <Rect x={62} y={56} width={36} height={28} rx={7} fill={white} />
      <Circle cx={80} cy={70} r={5} fill={orange} />
      <Sparkle x={132} y={24} />
    </G>
  );
}

export function OfflineScene(): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Path
        d="M44 98a23 23 0 0 1-3-46 36 36 0 0 1 70-6 26 26 0 0 1 4 52z"
        fill={colors.illustrationFill}
        stroke={colors.illustrationBorder}
      />
      <Path d="M55 62a34 34 0 0 1 46 0M65 73a19 19 0 0 1 26 0" stroke={pink} strokeWidth={6} {...ROUND_STROKE} />
      <Circle cx={78} cy={84} r={5} fill={purple} />
      <Circle cx={122} cy={94} r={18} fill={orange} />
      <Path d="M116 88l12 12m0-12l-12 12" stroke={white} strokeWidth={4} {...ROUND_STROKE} />
    </G>
  );
}

export function ErrorScene(): ReactElement {
  return (
    <G>
      <Panel x={20} y={26} width={108} height={64} />
      <Circle cx={40} cy={46} r={9} fill={purple} />
      <TextLine x={56} y={43} width={44} />
      <TextLine x={31} y={66} width={22} />
      <TextLine x={60} y={66} width={14} />
      <Path d="M112 62l26 44H86z" fill={orange} stroke={orange} strokeWidth={9} strokeLinejoin="round" />
      <Path d="M112 76v14m0 10v.1" stroke={white} strokeWidth={5} {...ROUND_STROKE} />
    </G>
  );
}
