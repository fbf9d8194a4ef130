import { toCalendarDate } from '../../profile';

// File systems allow 255 bytes, and a character takes up to 4.
const NAME_MAX_CHARACTER_COUNT = 50;

export function buildResumeFileName(fullName: string): string {
  const safeName = fullName.replace(/[\s.\\/:*?"<>|%#^`{}[\]]+/g, ' ');
  return `${[...safeName].slice(0, NAME_MAX_CHARACTER_COUNT).join('').trim()} Resume.pdf`.trim();
}

export function buildDataExportFileName(now: number): string {
  return `rolelight-data-${toCalendarDate(now)}.json`;
}
