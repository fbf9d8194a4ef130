import { App } from '@rolelight/frontend/src/App';
import type { ReactElement } from 'react';
import { devOptions } from './devOptions';
import { InterviewerPage } from './interviewer/InterviewerPage';
import { loadServices } from './loadServices';
import { DevPanel } from './panel/DevPanel';

export async function loadDevApp(): Promise<ReactElement> {
  const services = await loadServices();
  if (devOptions.page === 'interviewer') return <InterviewerPage services={services} />;
  return <App services={services}>{devOptions.devPanel === 'visible' && <DevPanel />}</App>;
}
