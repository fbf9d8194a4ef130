import type { ImportNotice } from '@rolelight/domain';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import { Card } from '../ui/Card';
import { DividedRows } from '../ui/DividedRows';
import { Row } from '../ui/Row';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

// A file that is not what its name says can yield a notice for each of thousands of rows.
const MAX_VISIBLE_NOTICE_COUNT = 200;

const TAGS_BY_OUTCOME: Record<ImportNotice['outcome'], { label: string; tone: Tone }> = {
  skipped: { label: 'Skipped', tone: 'warning' },
  shortened: { label: 'Shortened', tone: 'info' },
  adjusted: { label: 'Adjusted', tone: 'info' },
};

export function NoticesCard({ notices }: { notices: ImportNotice[] }): ReactElement | null {
  if (notices.length === 0) return null;
  const visibleNotices = notices.slice(0, MAX_VISIBLE_NOTICE_COUNT);
  const detail = visibleNotices.length < notices.length ? `First ${visibleNotices.length} of ${notices.length}` : '';
  return (
    <Card>
      <SectionLabel detail={detail}>Skipped or changed</SectionLabel>
      <DividedRows>
        {visibleNotices.map(({ outcome, subject, reason }, index) => (
          <Stack key={index} accessible gap="xxs">
            <Row align="flex-start" justify="space-between">
              <Text variant="bodyStrong">{subject}</Text>
              <Row>
                <Tag {...TAGS_BY_OUTCOME[outcome]} />
              </Row>
            </Row>
            <Text variant="caption" color="textMuted">
              {reason}
            </Text>
          </Stack>
        ))}
      </DividedRows>
    </Card>
  );
}
