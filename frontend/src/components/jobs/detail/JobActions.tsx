import { useNavigation } from '@react-navigation/native';
import type { Application } from '@rolelight/domain';
import { useTransition } from 'react';
import type { ReactElement } from 'react';
import { useApplicationActions, useApplications } from '../../../data/applications';
import type { JobDetails } from '../../../data/jobs/jobDetails';
import { useJobMarkKinds } from '../../../data/jobs/jobMarks';
import { useIsEditPending } from '../../../data/queue/useEditQueue';
import { ApplicationStatusTag } from '../../applications/ApplicationStatusTag';
import { PendingEditMark } from '../../sync/PendingEditMark';
import { Button } from '../../ui/Button';
import { playSuccessHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getMarkTarget, useToggleJobMark } from '../useToggleJobMark';

/** The footer of Job Detail: Save, and the Interested button, which becomes the application's status. */
export function JobActions({ job }: { job: JobDetails }): ReactElement {
  const { data: applications, isPending: areApplicationsLoading } = useApplications();
  const { applyToJob } = useApplicationActions();
  const [isApplying, startApplying] = useTransition();
  const markKind = useJobMarkKinds().get(job.id);
  const toggleJobMark = useToggleJobMark();
  const application = applications?.find(({ jobId }) => jobId === job.id);
  const isOpen = job.status === 'open';

  async function submitApplication(): Promise<void> {
    await applyToJob({ jobId: job.id, companyId: job.companyId, jobTitle: job.title, companyName: job.company.name });
    playSuccessHaptic();
  }

  return (
    <Stack gap="sm">
      {isOpen && !application && (
        <Text variant="caption" color="textMuted" align="center">
          Tapping Interested shares your profile, contact details, salary and video with this company.
        </Text>
      )}
      <Row gap="md">
        <IconButton
          variant="filled"
          icon={markKind === 'saved' ? 'bookmark' : 'bookmark-outline'}
          label={markKind === 'saved' ? 'Unsave job' : 'Save job'}
          onPress={() => toggleJobMark(getMarkTarget(job), 'saved', markKind)}
        />
        <Stack flex={1}>
          {application ? (
            <ApplicationLinkRow application={application} />
          ) : (
            <Button
              label={isOpen ? 'Interested' : 'Job closed'}
              disabled={!isOpen || areApplicationsLoading}
              isLoading={isApplying}
              onPress={() => startApplying(submitApplication)}
            />
          )}
        </Stack>
      </Row>
    </Stack>
  );
}

function ApplicationLinkRow({ application }: { application: Application }): ReactElement {
  const navigation = useNavigation();
  const isPending = useIsEditPending(application.id);
  useAnnouncement(isPending ? 'Your application is waiting to send' : 'This job is in your applications');
  return (
    <Row wrap justify="space-between">
      <Stack gap="xxs" align="flex-start">
        {isPending ? (
          <PendingEditMark />
        ) : (
          <Text variant="caption" color="textMuted">
            Your application
          </Text>
        )}
        <ApplicationStatusTag status={application.status} />
      </Stack>
      <Button
        variant="secondary"
        label="View"
        aria-label="View application"
        onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id }, { pop: true })}
      />
    </Row>
  );
}
