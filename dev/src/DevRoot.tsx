import { App } from '@rolelight/frontend/src/App';
import type { Services } from '@rolelight/frontend/src/services/types';
import { fontSources } from '@rolelight/frontend/src/theme/fontSources';
import { loadAsync } from 'expo-font';
import { lazy, useEffect, useState, type ReactElement } from 'react';
import { devOptions } from './devOptions';
import { loadServices } from './loadServices';
import { DevPanel } from './panel/DevPanel';
import './preview.css';

const InterviewerPage = lazy(async () => ({
  default: (await import('./interviewer/InterviewerPage')).InterviewerPage,
}));

// Release builds embed the fonts. Expo Go and the browser load them at run time.
const startup = Promise.all([loadServices(), loadAsync(fontSources)]);

export function DevRoot(): ReactElement | null {
  // Not Suspense, which holds its content back for up to 300 ms after it has shown a fallback.
  const [services, setServices] = useState<Services>();
  useEffect(() => void startup.then(([loadedServices]) => setServices(loadedServices)), []);

  if (!services) return null;
  if (devOptions.page === 'interviewer') return <InterviewerPage services={services} />;
  return <App services={services}>{devOptions.devPanel === 'visible' && <DevPanel />}</App>;
}
