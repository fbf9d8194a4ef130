import { useNavigation } from '@react-navigation/native';
import type { JobMark } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Monogram } from '../../ui/Monogram';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { useToggleJobMark } from '../useToggleJobMark';

/** A hidden job, or a saved one that has closed. It shows the copies in `mark`, which outlive the job. */
export function JobMarkCard({ mark, isJobOpen }: { mark: JobMark; isJobOpen: boolean }): ReactElement {
  const navigation = useNavigation();
  const toggleJobMark = useToggleJobMark();
  const removeLabel = mark.kind === 'hidden' && isJobOpen ? 'Unhide' : 'Remove';
  return (
    <Card>
      <Row>
        <Stack flex={1}>
          <ListRow
            leading={<Monogram name={mark.companyName} />}
            title={mark.jobTitle}
            subtitle={isJobOpen ? mark.companyName : `${mark.companyName} · Closed`}
            accessoryIcon={null}
            onPress={() => navigation.navigate('JobDetail', { jobId: mark.id })}
          />
        </Stack>
        <Button
          variant="ghost"
          size="compact"
          label={removeLabel}
          aria-label={`${removeLabel} ${mark.jobTitle}`}
          onPress={() => toggleJobMark(mark, mark.kind, mark.kind)}
        />
      </Row>
    </Card>
  );
}
