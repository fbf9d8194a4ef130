import type { ReactElement } from 'react';
import { Illustration } from '../ui/Illustration';
import type { IllustrationName } from '../ui/Illustration';
import { Text } from '../ui/Text';

interface EmptyListHintProps {
  illustration: IllustrationName;
  message: string;
}

export function EmptyListHint({ illustration, message }: EmptyListHintProps): ReactElement {
  return (
    <>
      <Illustration name={illustration} />
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </>
  );
}
