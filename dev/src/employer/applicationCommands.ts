import { canCompanySetStatus, type ApplicationStatus, type TimeSpan } from '@rolelight/domain';
import { joinAsInterviewer, leaveAsInterviewer } from '../services/room/interviewerStandIn';
import { cancelSlot, completeInterview, proposeSlots, setApplicationStatus, writeFeedback } from './actions';
import { findApplication, readApplicationState, type ApplicationState } from './applicationState';
import { SAMPLE_FEEDBACK } from './sampleFeedback';
import { buildDefaultTimeSpans } from './slotTimes';

interface CommandOptions {
  /** The times for `propose-slots`. */
  timeSpans?: TimeSpan[];
}

/** One step of the hiring process, offered by both `npm run employer` and the dev panel. */
interface ApplicationCommand {
  name: string;
  label: string;
  precondition: string;
  /** Returns the ids of the records to act on; none if the precondition does not hold. */
  getTargetIds(state: ApplicationState): string[];
  run(targetId: string, options: CommandOptions): Promise<unknown>;
}

type CommandBehavior = Omit<ApplicationCommand, 'name' | 'label'>;

function defineStatusChange(status: ApplicationStatus): CommandBehavior {
  return {
    precondition: `a status that can change to ${status}`,
    getTargetIds: ({ application }) => (canCompanySetStatus(application, status) ? [application.id] : []),
    run: (applicationId) => setApplicationStatus(applicationId, status),
  };
}

function defineInterviewStep(run: (interviewId: string) => Promise<void>): CommandBehavior {
  return {
    precondition: 'a scheduled or live interview',
    getTargetIds: ({ pendingInterview }) => (pendingInterview ? [pendingInterview.id] : []),
    run,
  };
}

export const APPLICATION_COMMANDS: ApplicationCommand[] = [
  { name: 'shortlist', label: 'Shortlist', ...defineStatusChange('shortlisted') },
  {
    name: 'propose-slots',
    label: 'Propose times',
    precondition: 'status shortlisted',
    getTargetIds: ({ application }) => (application.status === 'shortlisted' ? [application.id] : []),
    run: (applicationId, { timeSpans }) => proposeSlots(applicationId, timeSpans ?? buildDefaultTimeSpans(Date.now())),
  },
  {
    name: 'join',
    label: 'Interviewer joins',
    ...defineInterviewStep(joinAsInterviewer),
  },
  {
    name: 'leave',
    label: 'Interviewer leaves',
    ...defineInterviewStep(leaveAsInterviewer),
  },
  { name: 'complete', label: 'Complete interview', ...defineInterviewStep(completeInterview) },
  {
    name: 'publish-feedback',
    label: 'Publish feedback',
    precondition: 'a completed interview without feedback',
    getTargetIds: ({ interviewAwaitingFeedback }) => (interviewAwaitingFeedback ? [interviewAwaitingFeedback.id] : []),
    run: (interviewId) => writeFeedback(interviewId, SAMPLE_FEEDBACK, Date.now()),
  },
  { name: 'offer', label: 'Make an offer', ...defineStatusChange('offered') },
  {
    name: 'cancel-slots',
    label: 'Cancel times',
    precondition: 'a proposed or accepted slot',
    getTargetIds: ({ openSlots }) => openSlots.map(({ id }) => id),
    run: cancelSlot,
  },
  { name: 'reject', label: 'Reject', ...defineStatusChange('rejected') },
];

export function getAvailableCommands(state: ApplicationState): ApplicationCommand[] {
  return APPLICATION_COMMANDS.filter((command) => command.getTargetIds(state).length > 0);
}

export async function runApplicationCommand(
  name: string,
  idFragment: string,
  options: CommandOptions = {},
): Promise<void> {
  const command = APPLICATION_COMMANDS.find((knownCommand) => knownCommand.name === name);
  if (!command) throw new Error(`unknown command ${name}`);
  const state = await readApplicationState(await findApplication(idFragment));
  const targetIds = command.getTargetIds(state);
  if (targetIds.length === 0) {
    const availableNames = getAvailableCommands(state).map((availableCommand) => availableCommand.name);
    throw new Error(
      `${name} requires ${command.precondition}; application ${state.application.id} has status ` +
        `${state.application.status} (available commands: ${availableNames.join(', ') || 'none'})`,
    );
  }
  for (const targetId of targetIds) await command.run(targetId, options);
}
