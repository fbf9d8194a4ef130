import type { Basics } from '../../profile';
import type { ImportedPreferences, ImportedSkill, ImportNotice } from './importedProfile';

interface SourceEntry {
  /** Where the candidate finds the entry, such as "Positions.csv, row 3". */
  location: string;
  startText: string;
  endText: string;
}

export type SourceBasics = Basics & { countryCode: string };
export type SourceExperience = SourceEntry & Record<'company' | 'role' | 'description', string>;
export type SourceEducation = SourceEntry & Record<'institution' | 'qualification', string>;

/** The trimmed, unvalidated content of a file, in one shape for every format. */
export interface SourceProfile {
  basics?: SourceBasics;
  skills?: ImportedSkill[];
  experience?: SourceExperience[];
  education?: SourceEducation[];
  preferences?: ImportedPreferences;
  notices?: ImportNotice[];
}
