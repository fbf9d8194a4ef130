import type { ReactNode } from 'react';
import { IconButton } from '../../components/ui/IconButton';
import type { ScreenHeaderProps } from '../../components/ui/screen/ScreenHeader';

interface HomeHeaderOptions {
  subtitle: string | undefined;
  searchField: ReactNode;
  onOpenSavedJobs: () => void;
}

export function buildHomeHeader({ subtitle, searchField, onOpenSavedJobs }: HomeHeaderOptions): ScreenHeaderProps {
  return {
    title: 'Matched jobs',
    subtitle,
    headerRight: (
      <IconButton icon="bookmark-outline" label="Saved and hidden jobs" color="onHeader" onPress={onOpenSavedJobs} />
    ),
    headerBottom: searchField,
  };
}
