import type { ReactElement, ReactNode } from 'react';
import { useIsTextLarge, type ColorRole } from '../../theme';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  /** Stands after the text, or under it at a large font scale. */
  trailing?: ReactNode;
}

/** The text block of a row. It takes the width that the row's other children leave. */
export function RowText({ title, subtitle, titleColor, trailing }: RowTextProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <>
      <Stack gap="none" flex={1}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {isTextLarge && <Row>{trailing}</Row>}
      </Stack>
      {!isTextLarge && trailing}
    </>
  );
}
