import { devOptions } from '../devOptions';
import { panelApplicationSchema, type PanelApplication } from '../employer/panelProtocol';
import { SERVER_HOST } from '../serverHost';
import type { PanelAction } from './types';

async function sendRequest(method: 'GET' | 'POST', pathSegments: string[]): Promise<Response> {
  const path = pathSegments.map(encodeURIComponent).join('/');
  const response = await fetch(`http://${SERVER_HOST}:${devOptions.employerPort}/${path}`, { method });
  if (!response.ok) throw new Error(await response.text());
  return response;
}

function createServerAction(label: string, pathSegments: string[]): PanelAction {
  return {
    label,
    async run() {
      await sendRequest('POST', pathSegments);
    },
  };
}

export async function fetchApplications(uid: string): Promise<PanelApplication[]> {
  const response = await sendRequest('GET', ['candidates', uid, 'applications']);
  return panelApplicationSchema.array().parse(await response.json());
}

export function createApplicationActions({ id, commands }: PanelApplication): PanelAction[] {
  return commands.map(({ name, label }) => createServerAction(label, ['applications', id, name]));
}

export const closeExpiredAction = createServerAction('Close expired interviews', ['interviews', 'close-expired']);
