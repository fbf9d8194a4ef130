import { closeExpiredInterviews, rebuildJobIndex } from '@rolelight/backend';
import { getAdminAuth, getAdminFirestore } from '@rolelight/backend/src/common/firebase';
import { jobSchema } from '@rolelight/domain';
import { Command } from 'commander';
import path from 'node:path';
import { queryRecords } from '../database/records';
import { LOOPBACK_HOST, SUITE_PORTS } from '../emulators/suites';
import { createCompanyUser } from '../fixtures';
import { cancelSlot, closeJob } from './actions';
import { APPLICATION_COMMANDS, runApplicationCommand } from './applicationCommands';
import { findApplication, listApplicationStates } from './applicationState';
import { formatApplicationState } from './formatApplicationState';
import { importJobs } from './importJobs';
import { parseTimeSpan } from './slotTimes';

const APPLICATION_HELP = 'an application id, or a part that identifies it, such as the job id';
const SLOT_HELP = 'START[/MINUTES], such as +30 (minutes from now) or 2027-03-16T14:00Z/60';

async function findUid(email: string): Promise<string> {
  const [user] = (await getAdminAuth().getUsers([{ email }])).users;
  if (!user) throw new Error(`no account has the e-mail ${email}`);
  return user.uid;
}

async function printApplications(email?: string): Promise<void> {
  const states = await listApplicationStates(email && (await findUid(email)));
  console.log(states.map(formatApplicationState).join('\n\n') || 'No applications.');
}

async function printJobs(text: string = ''): Promise<void> {
  const jobs = await queryRecords('jobs', {}, jobSchema);
  const lines = jobs.map(({ id, title, status }) => `${id}  ${title} (${status})`);
  console.log(lines.filter((line) => line.toLowerCase().includes(text.toLowerCase())).join('\n') || 'No jobs.');
}

async function importJobFile(fileName: string): Promise<void> {
  // npm runs scripts in the repository root and keeps the caller's directory in INIT_CWD.
  const { companies, jobs, skipMessages } = await importJobs(path.resolve(process.env.INIT_CWD ?? '', fileName));
  for (const message of skipMessages) console.warn(`Skipped ${message}`);
  console.log(`Jobs: ${jobs.length}. Companies: ${companies.length}. Skipped records: ${skipMessages.length}.`);
}

async function printInterviewerLink(idFragment: string): Promise<void> {
  const { email } = await createCompanyUser((await findApplication(idFragment)).companyId);
  console.log(`http://${LOOPBACK_HOST}:${SUITE_PORTS.dev.preview}/?page=interviewer&signInAs=${email}`);
}

function addApplicationCommands(program: Command): void {
  for (const { name, label, precondition } of APPLICATION_COMMANDS) {
    const command = program
      .command(name)
      .description(`${label}; requires ${precondition}`)
      .argument('<application>', APPLICATION_HELP);
    if (name === 'propose-slots') command.option('--at <slots...>', SLOT_HELP);
    command.action(async (idFragment: string, options: { at?: string[] }) => {
      const timeSpans = options.at?.map((text) => parseTimeSpan(text, Date.now()));
      await runApplicationCommand(name, idFragment, { timeSpans });
      console.log(`Done: ${label}`);
    });
  }
}

export function createEmployerCli(): Command {
  const program = new Command('npm run employer --').description('Plays the companies against `npm run dev`.');
  program
    .command('list [email]')
    .description('List applications with their slots and interview')
    .action(printApplications);
  addApplicationCommands(program);
  program.command('cancel-slot <slotId>').description('Cancel one slot').action(cancelSlot);
  program
    .command('interviewer-link')
    .description("Print the address of the company's interviewer page, for a real call")
    .argument('<application>', APPLICATION_HELP)
    .action(printInterviewerLink);
  program
    .command('close-expired')
    .description('End the interviews whose join window has closed; the emulator runs no schedule')
    .action(async () =>
      console.log(`Ended interviews: ${await closeExpiredInterviews(getAdminFirestore(), Date.now())}.`),
    );
  program.command('import-jobs <file>').description('Load a {companies, jobs} JSON file').action(importJobFile);
  program
    .command('list-jobs [text]')
    .description('List the jobs whose id or title contains the text')
    .action(printJobs);
  program.command('close-job <jobId>').description('Close a job').action(closeJob);
  program
    .command('rebuild-index')
    .description('Rebuild the job index')
    .action(() => rebuildJobIndex(getAdminFirestore()));
  return program;
}
