import { closeExpiredInterviews } from '@rolelight/backend';
import { getAdminFirestore } from '@rolelight/backend/src/common/firebase';
import cors from 'cors';
import express, { type NextFunction, type Request, type Response } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { getAvailableCommands, runApplicationCommand } from './applicationCommands';
import { listApplicationStates, type ApplicationState } from './applicationState';
import type { PanelApplication } from './panelProtocol';

function buildPanelApplication(state: ApplicationState): PanelApplication {
  const { id, jobTitle, companyName, status } = state.application;
  const commands = getAvailableCommands(state).map(({ name, label }) => ({ name, label }));
  return { id, jobTitle, companyName, status, commands };
}

// Express recognises an error handler by its four parameters.
function sendError(error: Error, _request: Request, response: Response, _next: NextFunction): void {
  response.status(400).type('text').send(error.message);
}

/** Lets the dev panel run employer commands, which need the server credentials that an app does not have. */
export async function startEmployerServer(port: number, host: string): Promise<Server> {
  const server = express()
    .use(cors())
    .get('/candidates/:uid/applications', async ({ params }, response) => {
      response.json((await listApplicationStates(params.uid)).map(buildPanelApplication));
    })
    .post('/applications/:applicationId/:commandName', async ({ params }, response) => {
      await runApplicationCommand(params.commandName, params.applicationId);
      response.sendStatus(204);
    })
    .post('/interviews/close-expired', async (_request, response) => {
      await closeExpiredInterviews(getAdminFirestore(), Date.now());
      response.sendStatus(204);
    })
    .use(sendError)
    .listen(port, host);
  await once(server, 'listening');
  return server;
}
