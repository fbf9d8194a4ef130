import type { ReactElement } from 'react';
import type { IconName } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Row';
import { RowText } from '../ui/RowText';
import { Stack } from '../ui/Stack';

const TALKING_POINTS: { icon: IconName; title: string; subtitle: string }[] = [
  { icon: 'person-outline', title: 'Who you are', subtitle: 'Your name and what you do' },
  { icon: 'trophy-outline', title: "What you're proud of", subtitle: 'One result and your part in it' },
  { icon: 'compass-outline', title: 'What you want next', subtitle: "The role you're looking for" },
];

export function TalkingPoints(): ReactElement {
  return (
    <Stack gap="sm">
      {TALKING_POINTS.map(({ icon, title, subtitle }) => (
        <Row key={title} accessible gap="md">
          <IconBadge icon={icon} />
          <RowText title={title} subtitle={subtitle} />
        </Row>
      ))}
    </Stack>
  );
}
