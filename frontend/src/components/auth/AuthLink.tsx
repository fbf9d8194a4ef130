import type { ReactElement } from 'react';
import { Button, type ButtonAction } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function AuthLink({ prompt, ...action }: ButtonAction & { prompt: string }): ReactElement {
  return (
    <Row gap="none" justify="center" wrap>
      <Text color="textMuted">{prompt}</Text>
      <Button {...action} variant="ghost" size="compact" />
    </Row>
  );
}
