import { App } from '@rolelight/frontend/src/App';
import { fontSources } from '@rolelight/frontend/src/theme/fontSources';
import { loadAsync } from 'expo-font';
import { lazy, Suspense, use, type ReactElement } from 'react';
import { devOptions } from './devOptions';
import { loadServices } from './loadServices';
import { DevPanel } from './panel/DevPanel';
import './preview.css';

const InterviewerPage = lazy(async () => ({
  default: (await import('./interviewer/InterviewerPage')).InterviewerPage,
}));

// Release builds embed the fonts. Expo Go and the browser load them at run time.
const startup = Promise.all([loadServices(), loadAsync(fontSources)]);

function DevApp(): ReactElement {
  const [services] = use(startup);
  if (devOptions.page === 'interviewer') return <InterviewerPage services={services} />;
  return <App services={services}>{devOptions.devPanel === 'visible' && <DevPanel />}</App>;
}

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}
