import type { ReactElement } from 'react';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import type { ButtonAction } from '../ui/Button';

interface AddEntryButtonProps extends ButtonAction {
  entryCount: number;
  maxEntryCount: number;
  hasUnsavedEntry: boolean;
}

export function AddEntryButton({
  label,
  onPress,
  entryCount,
  maxEntryCount,
  hasUnsavedEntry,
}: AddEntryButtonProps): ReactElement {
  if (entryCount >= maxEntryCount && !hasUnsavedEntry) {
    return <Banner message={`You can list up to ${maxEntryCount}. Remove one to add another.`} />;
  }
  return (
    <Button
      variant="secondary"
      icon={hasUnsavedEntry ? 'create-outline' : 'add'}
      label={hasUnsavedEntry ? 'Continue your draft' : label}
      onPress={onPress}
    />
  );
}
