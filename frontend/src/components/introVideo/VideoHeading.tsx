import type { IntroVideo } from '@rolelight/domain';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

type DisplayedStatus = IntroVideo['status'] | 'preview' | 'waiting';

const TAG_BY_STATUS: Record<DisplayedStatus, { label: string; tone: Tone; icon: IconName }> = {
  preview: { label: 'Not uploaded yet', tone: 'neutral', icon: 'eye-outline' },
  processing: { label: 'Processing', tone: 'accent', icon: 'film-outline' },
  uploading: { label: 'Uploading', tone: 'info', icon: 'cloud-upload-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
  waiting: { label: 'Waiting to send', tone: 'warning', icon: 'cloud-upload-outline' },
  ready: { label: 'Ready', tone: 'success', icon: 'checkmark' },
};

export function VideoHeading({ title, status }: { title: string; status: DisplayedStatus }): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <Text role="heading" variant="label" color="accent">
        {title}
      </Text>
      <Tag {...TAG_BY_STATUS[status]} />
    </Row>
  );
}
