import type { ApplicationProgress, ApplicationStatus } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useIsEditPending } from '../../data/queue/useEditQueue';
import { PendingEditMark } from '../sync/PendingEditMark';
import { Row } from '../ui/Row';
import { SegmentedBar } from '../ui/SegmentedBar';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ApplicationStatusTag } from './ApplicationStatusTag';
import { formatStatusDetail } from './statusTexts';

const STAGES: ApplicationStatus[] = ['interested', 'shortlisted', 'interview_scheduled', 'interviewed', 'offered'];

export function ApplicationStatusRow({ progress, now }: { progress: ApplicationProgress; now: number }): ReactElement {
  const { id, status } = progress.application;
  const isEditPending = useIsEditPending(id);
  const reachedStageCount = STAGES.indexOf(status) + 1;
  return (
    <Stack>
      {reachedStageCount > 0 && <SegmentedBar segmentCount={STAGES.length} filledCount={reachedStageCount} />}
      <Row justify="space-between" wrap>
        <ApplicationStatusTag status={status} />
        {isEditPending ? (
          <PendingEditMark />
        ) : (
          <Text variant="caption" color="textMuted">
            {formatStatusDetail(progress, now)}
          </Text>
        )}
      </Row>
    </Stack>
  );
}
