import type { ReactElement } from 'react';
import { useVideoDraftState } from '../../contexts/IntroVideoContext';
import { useServices } from '../../contexts/ServicesContext';
import { Banner } from '../ui/Banner';
import { TEXT_BY_CAPTURE_PROBLEM } from './messages';

export function CaptureProblemBanner(): ReactElement | null {
  const { openSystemSettings } = useServices();
  const problem = useVideoDraftState((state) => state.captureProblem);
  if (!problem) return null;

  const text = TEXT_BY_CAPTURE_PROBLEM[problem];
  if (problem === 'camera-denied' || problem === 'microphone-denied') {
    return (
      <Banner {...text} tone="warning" isAnnounced action={{ label: 'Open settings', onPress: openSystemSettings }} />
    );
  }
  return <Banner {...text} tone="danger" />;
}
