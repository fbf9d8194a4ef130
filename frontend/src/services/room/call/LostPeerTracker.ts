import { LOST_PEER_TIMEOUT_MS } from '@rolelight/domain';

/** Tracks the sessions whose peer has been without a connection for longer than the reconnect timeout. */
export class LostPeerTracker {
  private readonly timersBySessionId = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly lostSessionIds = new Set<string>();

  constructor(private readonly onChange: (lostSessionIds: string[]) => void) {}

  /** A running timeout keeps its deadline. */
  startTimeout(sessionId: string): void {
    if (this.timersBySessionId.has(sessionId)) return;
    const timer = setTimeout(() => {
      this.lostSessionIds.add(sessionId);
      this.onChange([...this.lostSessionIds]);
    }, LOST_PEER_TIMEOUT_MS);
    this.timersBySessionId.set(sessionId, timer);
  }

  /** Cancels the timeout of a session that has connected or left, and removes it from the lost sessions. */
  removeSession(sessionId: string): void {
    clearTimeout(this.timersBySessionId.get(sessionId));
    this.timersBySessionId.delete(sessionId);
    if (this.lostSessionIds.delete(sessionId)) this.onChange([...this.lostSessionIds]);
  }

  close(): void {
    this.timersBySessionId.forEach((timer) => clearTimeout(timer));
  }
}
