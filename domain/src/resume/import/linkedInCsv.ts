import { hasColumn, listHeaderCandidates, readCsvRows } from './csvTable';
import type { CsvHeader, CsvRow } from './csvTable';
import { ACCEPTED_FILES_MESSAGE, ImportError } from './importedProfile';
import type { ImportedSkill } from './importedProfile';
import type { SourceBasics, SourceEducation, SourceExperience, SourceProfile } from './sourceProfile';

interface LinkedInTable {
  name: string;
  requiredColumns: string[];
  readRows: (rows: CsvRow[]) => SourceProfile;
}

function readBasics({ getCell }: CsvRow): SourceBasics {
  const [city = ''] = getCell('Geo Location').split(',');
  return {
    fullName: `${getCell('First Name')} ${getCell('Last Name')}`.trim(),
    headline: getCell('Headline'),
    city: city.trim(),
    email: '',
    phone: '',
    countryCode: '',
  };
}

function readPosition({ location, getCell }: CsvRow): SourceExperience {
  return {
    location,
    company: getCell('Company Name'),
    role: getCell('Title'),
    description: getCell('Description'),
    startText: getCell('Started On'),
    endText: getCell('Finished On'),
  };
}

function readEducation({ location, getCell }: CsvRow): SourceEducation {
  return {
    location,
    institution: getCell('School Name'),
    qualification: getCell('Degree Name'),
    startText: getCell('Start Date'),
    endText: getCell('End Date'),
  };
}

function readSkill({ getCell }: CsvRow): ImportedSkill {
  return { name: getCell('Name'), kind: null, level: null, years: null };
}

const TABLES: LinkedInTable[] = [
  {
    name: 'profile',
    requiredColumns: ['First Name', 'Last Name', 'Headline'],
    readRows: ([row]) => ({ basics: row && readBasics(row) }),
  },
  {
    name: 'positions',
    requiredColumns: ['Company Name', 'Title', 'Started On', 'Finished On'],
    readRows: (rows) => ({ experience: rows.map(readPosition) }),
  },
  {
    name: 'education',
    requiredColumns: ['School Name', 'Degree Name', 'Start Date', 'End Date'],
    readRows: (rows) => ({ education: rows.map(readEducation) }),
  },
  {
    name: 'skills',
    requiredColumns: ['Name'],
    readRows: (rows) => ({ skills: rows.map(readSkill).filter(({ name }) => name !== '') }),
  },
];

export function isLinkedInProfileFile(fileName: string): boolean {
  return TABLES.some((table) => fileName.toLowerCase() === `${table.name}.csv`);
}

function isNamedAfter(table: LinkedInTable, fileName: string): boolean {
  return fileName.toLowerCase().includes(table.name);
}

function isHeaderOf(table: LinkedInTable, header: CsvHeader, fileName: string): boolean {
  if (!table.requiredColumns.every((columnName) => hasColumn(header, columnName))) return false;
  // Languages.csv and Certifications.csv also have a Name column, but not as their only one.
  return table.name !== 'skills' || isNamedAfter(table, fileName) || header.columnKeys.filter(Boolean).length === 1;
}

/** Recognises the table by its columns, so a renamed file works too. */
export function readLinkedInCsv(fileName: string, fileText: string): SourceProfile {
  const text = fileText.replace(/\r\n?/g, '\n');
  const candidates = listHeaderCandidates(text);
  for (const table of TABLES) {
    const header = candidates.find((candidate) => isHeaderOf(table, candidate, fileName));
    if (!header) continue;
    const { rows, notices } = readCsvRows(fileName, text, header);
    return { ...table.readRows(rows), notices };
  }
  const expectedTable = TABLES.find((table) => isNamedAfter(table, fileName));
  throw new ImportError(
    expectedTable
      ? `It needs a header row with these columns: ${expectedTable.requiredColumns.join(', ')}.`
      : `It isn't LinkedIn's Profile, Positions, Education or Skills file. ${ACCEPTED_FILES_MESSAGE}`,
  );
}
