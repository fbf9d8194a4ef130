import { ApplicationStatusTag } from '@rolelight/frontend/src/components/applications/ApplicationStatusTag';
import { Banner } from '@rolelight/frontend/src/components/ui/Banner';
import { ListRow } from '@rolelight/frontend/src/components/ui/ListRow';
import { Stack } from '@rolelight/frontend/src/components/ui/Stack';
import { Text } from '@rolelight/frontend/src/components/ui/Text';
import { useServices } from '@rolelight/frontend/src/contexts/ServicesContext';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActionChips } from './ActionChips';
import { createApplicationActions, fetchApplications } from './employerClient';

export function EmployerSection(): ReactElement {
  const uid = useServices().firebase.auth.currentUser?.uid;
  const { data, error, refetch } = useQuery({
    queryKey: ['applications', uid],
    queryFn: () => (uid ? fetchApplications(uid) : []),
  });

  if (error) {
    const message = `The employer server of npm run dev did not answer: ${error.message}`;
    return <Banner tone="danger" message={message} action={{ label: 'Retry', onPress: () => void refetch() }} />;
  }
  if (!data) return <Text color="textMuted">Loading applications…</Text>;

  const applications = data.filter(({ commands }) => commands.length > 0);
  if (applications.length === 0) {
    return <Text color="textMuted">Tap Interested on a job, then answer as its company here.</Text>;
  }
  return (
    <Stack gap="lg">
      {applications.map((application) => (
        <Stack key={application.id} gap="xs">
          <ListRow
            title={application.jobTitle}
            subtitle={application.companyName}
            trailing={<ApplicationStatusTag status={application.status} />}
          />
          <ActionChips actions={createApplicationActions(application)} />
        </Stack>
      ))}
    </Stack>
  );
}
