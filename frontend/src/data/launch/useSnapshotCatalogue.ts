import { buildCatalogue, companySchema, jobSchema } from '@rolelight/domain';
import type { Catalogue } from '@rolelight/domain';
import { useState } from 'react';
import { z } from 'zod';
import { useAccount } from '../../contexts/AccountContext';
import type { AccountStorage } from '../core/accountStorage';
import { HOME_SNAPSHOT_KEY } from './homeSnapshot';

const listedJobSchema = jobSchema.omit({ description: true, status: true }).extend({ company: companySchema });
const snapshotSchema = z.object({ subtitle: z.string(), cards: z.array(z.object({ job: listedJobSchema })) });

interface SnapshotCatalogue {
  catalogue: Catalogue;
  /** Counts all matches, of which `catalogue` holds only the first. */
  subtitle: string;
}

function readSnapshotCatalogue(storage: AccountStorage): SnapshotCatalogue | undefined {
  const snapshot = storage.read(HOME_SNAPSHOT_KEY, snapshotSchema.nullable());
  if (!snapshot) return undefined;
  const jobs = snapshot.cards.map((card) => card.job);
  const companies = jobs.map((job) => job.company);
  return { catalogue: buildCatalogue(jobs, companies), subtitle: snapshot.subtitle };
}

/** The jobs of the stored Home snapshot, which Home lists until the job index has been read. */
export function useSnapshotCatalogue(): SnapshotCatalogue | undefined {
  const { storage } = useAccount();
  const [snapshotCatalogue] = useState(() => readSnapshotCatalogue(storage));
  return snapshotCatalogue;
}
