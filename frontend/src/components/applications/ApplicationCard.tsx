import { useNavigation } from '@react-navigation/native';
import { needsAnswer, type ApplicationProgress } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { ApplicationHeading } from './ApplicationHeading';
import { ApplicationStatusRow } from './ApplicationStatusRow';

export function ApplicationCard({ progress, now }: { progress: ApplicationProgress; now: number }): ReactElement {
  const navigation = useNavigation();
  const openDetail = (): void => navigation.navigate('ApplicationDetail', { applicationId: progress.application.id });
  return (
    <Card>
      <Touchable onPress={openDetail}>
        <Stack>
          <ApplicationHeading application={progress.application} hasChevron />
          <ApplicationStatusRow progress={progress} now={now} />
        </Stack>
      </Touchable>
      {needsAnswer(progress, now) && <Button label="Choose a time" size="compact" onPress={openDetail} />}
    </Card>
  );
}
