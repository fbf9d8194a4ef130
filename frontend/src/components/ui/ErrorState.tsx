import type { ReactElement } from 'react';
import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

const TEXT_BY_KIND = {
  error: { title: "Couldn't load this", message: 'Check your connection and try again.' },
  offline: { title: 'No connection', message: "This isn't saved on your phone yet. Connect to load it." },
};

interface ErrorStateProps {
  onRetry: () => void;
  kind?: keyof typeof TEXT_BY_KIND;
  title?: string;
  message?: string;
  secondaryAction?: ButtonAction;
}

export function ErrorState({
  onRetry,
  kind = 'error',
  title = TEXT_BY_KIND[kind].title,
  message = TEXT_BY_KIND[kind].message,
  secondaryAction,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      illustration={kind}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
