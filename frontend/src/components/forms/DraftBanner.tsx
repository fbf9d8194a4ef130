import type { ReactElement } from 'react';
import { Banner } from '../ui/Banner';
import type { DraftState } from './useDraftForm';

export function DraftBanner({ hasRestoredDraft, discardDraft }: DraftState): ReactElement | null {
  if (!hasRestoredDraft) return null;
  return (
    <Banner
      icon="create-outline"
      message="We kept what you typed. It isn't saved yet."
      action={{ label: 'Discard draft', onPress: discardDraft }}
    />
  );
}
