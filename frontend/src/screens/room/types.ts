import type { Interview } from '@rolelight/domain';

/** The props that every stage of the interview room shares. */
export interface RoomViewProps {
  interview: Interview;
  companyName: string;
  jobTitle: string;
  onExit: () => void;
}
