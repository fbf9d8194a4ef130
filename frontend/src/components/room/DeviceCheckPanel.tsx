import type { ComponentProps, ReactElement } from 'react';
import { useDeviceCheck, type DeviceStatus } from '../../data/room/useDeviceCheck';
import type { RoomHandle } from '../../data/room/useVideoRoom';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import type { IconName } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { DevicePreview } from './DevicePreview';
import { DeviceProblemBanner } from './DeviceProblemBanner';

const TAGS_BY_STATUS: Record<DeviceStatus, ComponentProps<typeof Tag>> = {
  checking: { label: 'Checking…', tone: 'neutral' },
  on: { label: 'Ready', tone: 'success', icon: 'checkmark' },
  off: { label: 'Turned off', tone: 'neutral' },
  denied: { label: 'No access', tone: 'danger', icon: 'close' },
  unavailable: { label: 'Unavailable', tone: 'danger', icon: 'close' },
};

function DeviceRow({ name, icon, status }: { name: string; icon: IconName; status: DeviceStatus }): ReactElement {
  const tag = TAGS_BY_STATUS[status];
  return (
    <Row accessible role="group" aria-label={`${name}: ${tag.label}`} justify="space-between" wrap>
      <Row gap="md">
        <IconBadge icon={icon} />
        <Text variant="bodyStrong">{name}</Text>
      </Row>
      <Tag {...tag} />
    </Row>
  );
}

interface DeviceCheckPanelProps {
  roomHandle: RoomHandle;
  /** The interview to return to after the system settings; null outside an interview. */
  interviewId: string | null;
}

export function DeviceCheckPanel({ roomHandle, interviewId }: DeviceCheckPanelProps): ReactElement {
  const deviceCheck = useDeviceCheck(roomHandle, interviewId);
  return (
    <>
      <DeviceProblemBanner deviceCheck={deviceCheck} />
      <DevicePreview room={roomHandle.room} localMedia={roomHandle.state.localMedia} />
      <Card>
        <DeviceRow name="Microphone" icon="mic-outline" status={deviceCheck.microphoneStatus} />
        <Divider />
        <DeviceRow name="Camera" icon="videocam-outline" status={deviceCheck.cameraStatus} />
      </Card>
    </>
  );
}
