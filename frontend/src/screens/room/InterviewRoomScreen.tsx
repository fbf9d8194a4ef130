export function InterviewRoomScreen(): null {
  return null;
}
