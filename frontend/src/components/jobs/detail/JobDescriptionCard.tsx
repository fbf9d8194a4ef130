import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

interface JobDescriptionCardProps {
  /** Null until it has loaded. */
  description: string | null;
  isError: boolean;
  onRetry: () => void;
}

export function JobDescriptionCard({ description, isError, onRetry }: JobDescriptionCardProps): ReactElement {
  if (description === null) {
    return isError ? (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title="Couldn't load the description"
        message="Check your connection. Once loaded, it stays on your phone."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    ) : (
      <Skeleton cardCount={1} />
    );
  }

  const text = description.trim();
  return (
    <Card gap="sm">
      <SectionLabel>About the job</SectionLabel>
      {text ? <Text selectable>{text}</Text> : <Text color="textMuted">The company gave no description.</Text>}
    </Card>
  );
}
