import { buildTimeline, type ApplicationProgress, type TimelineEventKind } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '../../formatting/dates';
import { borderWidths, createThemedStyles, radius, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { RowText } from '../ui/RowText';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';

const TITLES_BY_EVENT_KIND: Record<TimelineEventKind, string> = {
  'application-interested': 'You showed interest',
  'application-shortlisted': 'On the shortlist',
  'application-interview_scheduled': 'You accepted a time',
  'application-interviewed': 'Interview finished',
  'application-offered': 'You received an offer',
  'application-rejected': 'The company closed the application',
  'application-withdrawn': 'You withdrew',
  'interview-scheduled': 'Interview starts',
  'interview-live': 'Interview started',
  'interview-completed': 'Interview held',
  'interview-no_show': "Interview didn't take place",
  'interview-cancelled': 'Interview cancelled',
  'feedback-published': 'Feedback published',
};

export function TimelineCard({ progress, now }: { progress: ApplicationProgress; now: number }): ReactElement {
  const styles = useStyles();
  const events = buildTimeline(progress);
  return (
    <Card>
      <SectionLabel>Timeline</SectionLabel>
      <Stack role="list" aria-label="Timeline">
        {events.map(({ id, kind, timestamp }, index) => (
          <Row key={id} accessible role="listitem" gap="md" align="stretch">
            <Stack gap="xs" align="center">
              <View style={[styles.marker, kind === 'interview-scheduled' && styles.futureMarker]} />
              {index < events.length - 1 && <View style={styles.connector} />}
            </Stack>
            <RowText title={TITLES_BY_EVENT_KIND[kind]} subtitle={formatDateTime(timestamp, now)} />
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: spacing.md,
    height: spacing.md,
    marginTop: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: borderWidths.strong,
    borderColor: colors.progress,
    backgroundColor: colors.progress,
  },
  futureMarker: { backgroundColor: colors.surface },
  // The negative margin extends the line across the gap to the next row.
  connector: { flex: 1, width: borderWidths.strong, marginBottom: -spacing.md, backgroundColor: colors.border },
}));
