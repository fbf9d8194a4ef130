import { MAX_RATING } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

/** Decorative: text beside it states the same rating. */
export function StarRating({ rating }: { rating: number }): ReactElement {
  return (
    <Row gap="xxs">
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Icon key={index} name={index < rating ? 'star' : 'star-outline'} color="action" />
      ))}
    </Row>
  );
}
