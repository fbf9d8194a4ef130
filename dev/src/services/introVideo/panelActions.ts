import type { PanelAction } from '../../panel/types';
import { createMediaFaults, type MediaFaults } from './fakeMediaStore';

export const mediaFaults = createMediaFaults();

function setFaults(faults: Partial<MediaFaults>): void {
  Object.assign(mediaFaults, faults);
}

export const introVideoPanelActions: PanelAction[] = [
  { label: 'Drop the next upload', run: () => setFaults({ nextUploadFault: 'drop' }) },
  { label: 'Stall the next upload', run: () => setFaults({ nextUploadFault: 'stall' }) },
  { label: 'Refuse the next upload', run: () => setFaults({ nextUploadFault: 'refusal' }) },
  { label: 'Fail the next file deletion', run: () => setFaults({ failsNextDeletion: true }) },
];
