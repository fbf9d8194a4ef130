import { createApplicant, createInterview, writeRecord } from '@rolelight/dev/src/fixtures';
import { getParticipantsPath, HOUR_MS } from '@rolelight/domain';
import { readStatus } from './documents';

/** Admits both sides and stores one signal. Only `connectedRoles` have recorded a connected peer. */
export async function createRoom(interview, connectedRoles = ['candidate', 'interviewer']) {
  const participantsPath = getParticipantsPath(interview.roomName);
  for (const [role, id] of Object.entries({ candidate: interview.profileId, interviewer: 'interviewer' })) {
    await writeRecord(participantsPath, {
      id,
      role,
      displayName: role,
      sessionId: role,
      admittedAt: Date.now(),
      expiresAt: Date.now() + HOUR_MS,
      hasConnected: connectedRoles.includes(role),
      isPresent: true,
      isMicOn: true,
      isCameraOn: true,
      isAudioOnly: false,
    });
  }
  const signalsPath = `${participantsPath}/interviewer/signals`;
  await writeRecord(signalsPath, { id: interview.profileId, sdp: 'v=0' });
  return { signalPath: `${signalsPath}/${interview.profileId}` };
}

export async function createInterviewWithRoom({
  applicationStatus = 'interview_scheduled',
  connectedRoles,
  ...interviewFields
} = {}) {
  const { candidate, application } = await createApplicant(applicationStatus);
  const interview = await createInterview(application, { status: 'live', startAt: Date.now(), ...interviewFields });
  const { signalPath } = await createRoom(interview, connectedRoles);
  const readStatuses = async () => ({
    interview: await readStatus('interviews', interview.id),
    application: await readStatus('applications', application.id),
  });
  return { candidate, application, interview, signalPath, readStatuses };
}
