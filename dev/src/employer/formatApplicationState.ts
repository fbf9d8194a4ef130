import type { TimeSpan } from '@rolelight/domain';
import { getAvailableCommands } from './applicationCommands';
import type { ApplicationState } from './applicationState';

function formatTimeSpan({ status, startAt, durationMin }: TimeSpan & { status: string }): string {
  return `${status}, ${new Date(startAt).toLocaleString()}, ${durationMin} min`;
}

export function formatApplicationState(state: ApplicationState): string {
  const { application, openSlots, pendingInterview } = state;
  const commandNames = getAvailableCommands(state).map(({ name }) => name);
  return [
    application.id,
    `${application.jobTitle} at ${application.companyName}: ${application.status}`,
    ...openSlots.map((slot) => `slot ${slot.id}: ${formatTimeSpan(slot)}`),
    ...(pendingInterview ? [`interview ${pendingInterview.id}: ${formatTimeSpan(pendingInterview)}`] : []),
    `commands: ${commandNames.join(', ') || 'none'}`,
  ].join('\n  ');
}
