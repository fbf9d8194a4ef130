import { companySchema, documentIdSchema, jobSchema } from '@rolelight/domain';
import { z } from 'zod';
import type { Catalogue } from './actions';

const fileSchema = z.object({ companies: z.array(z.unknown()).default([]), jobs: z.array(z.unknown()) });
const importedCompanySchema = companySchema.extend({ id: documentIdSchema });

const isoTimeSchema = z
  .union([z.iso.datetime({ offset: true, local: true }), z.iso.date()], 'expected an ISO 8601 date or time')
  .transform(Date.parse);

export interface ParsedCatalogue extends Catalogue {
  /** One message per skipped record, naming its position and the reason. */
  skipMessages: string[];
}

function parseRecords<Output extends { id: string }>(
  listName: string,
  values: unknown[],
  schema: z.ZodType<Output>,
): { records: Output[]; skipMessages: string[] } {
  const recordsById = new Map<string, Output>();
  const skipMessages: string[] = [];
  values.forEach((value, index) => {
    const { data, error } = schema.safeParse(value);
    if (error) {
      const reasons = error.issues.map(({ path, message }) => [...path, message].join(': '));
      skipMessages.push(`${listName}[${index}]: ${reasons.join('; ')}`);
    } else if (recordsById.has(data.id)) {
      skipMessages.push(`${listName}[${index}]: duplicate id ${data.id}`);
    } else {
      recordsById.set(data.id, data);
    }
  });
  return { records: [...recordsById.values()], skipMessages };
}

function parseFile(text: string): z.infer<typeof fileSchema> {
  try {
    // trim() also removes a byte-order mark.
    return fileSchema.parse(JSON.parse(text.trim()));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`expected JSON of the form {"companies": [...], "jobs": [...]}\n${reason}`, { cause: error });
  }
}

/** A job's company must be in the file or in `storedCompanyIds`. */
export function parseCatalogue(text: string, storedCompanyIds: string[]): ParsedCatalogue {
  const file = parseFile(text);
  const companies = parseRecords('companies', file.companies, importedCompanySchema);
  const companyIds = new Set([...storedCompanyIds, ...companies.records.map(({ id }) => id)]);
  const importedJobSchema = jobSchema.extend({
    id: documentIdSchema,
    companyId: z.string().refine((id) => companyIds.has(id), 'no company has this id'),
    postedAt: isoTimeSchema,
  });
  const jobs = parseRecords('jobs', file.jobs, importedJobSchema);
  return {
    companies: companies.records,
    jobs: jobs.records,
    skipMessages: [...companies.skipMessages, ...jobs.skipMessages],
  };
}
