import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';
import { companySchema } from '@rolelight/domain';
import { readFile } from 'node:fs/promises';
import { queryRecords } from '../database/records';
import { publishCatalogue } from './actions';
import { parseCatalogue, type ParsedCatalogue } from './parseCatalogue';

export async function importJobs(filePath: string): Promise<ParsedCatalogue> {
  const storedCompanies = await queryRecords('companies', {}, companySchema);
  const storedCompanyIds = storedCompanies.map(({ id }) => id);
  const catalogue = parseCatalogue(await readFile(filePath, 'utf8'), storedCompanyIds);
  // The emulator needs minutes to run a trigger per job, and `publishCatalogue` writes the same index.
  await withFunctionTriggersDisabled(() => publishCatalogue(catalogue));
  return catalogue;
}
