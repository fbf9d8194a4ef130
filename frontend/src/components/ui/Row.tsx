import type { ReactElement } from 'react';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap = false, style, ...stackProps }: RowProps): ReactElement {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...stackProps}
    />
  );
}
