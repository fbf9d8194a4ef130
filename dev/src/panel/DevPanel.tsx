import { SectionLabel } from '@rolelight/frontend/src/components/ui/SectionLabel';
import { Sheet } from '@rolelight/frontend/src/components/ui/Sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { introVideoPanelActions } from '../services/introVideo/panelActions';
import { roomPanelActions } from '../services/room/panelActions';
import { ActionChips } from './ActionChips';
import { closeExpiredAction } from './employerClient';
import { EmployerSection } from './EmployerSection';
import { PanelHandle } from './PanelHandle';

// The panel keeps working while the app is offline, and never shows an earlier answer.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0 },
    mutations: { networkMode: 'always' },
  },
});

export function DevPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <QueryClientProvider client={queryClient}>
      <PanelHandle onPress={() => setIsOpen(true)} />
      <Sheet title="Dev panel" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <SectionLabel>Play the company</SectionLabel>
        <EmployerSection />
        <SectionLabel>Fake interview room</SectionLabel>
        <ActionChips actions={roomPanelActions} />
        <SectionLabel>Fake video storage</SectionLabel>
        <ActionChips actions={introVideoPanelActions} />
        <SectionLabel>Scheduled functions</SectionLabel>
        <ActionChips actions={[closeExpiredAction]} />
      </Sheet>
    </QueryClientProvider>
  );
}
