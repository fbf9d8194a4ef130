import type { ReactElement } from 'react';
import type { ColorRole } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
}

/** The text block of a row. It takes the width that the row's other children leave. */
export function RowText({ title, subtitle, titleColor }: RowTextProps): ReactElement {
  return (
    <Stack gap="none" flex={1}>
      <Text variant="bodyStrong" color={titleColor}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}
