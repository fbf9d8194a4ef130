import { rebuildJobIndex } from '../src/jobs/rebuildJobIndex';
import { getAdminFirestore } from '../src/common/firebase';

async function main(): Promise<void> {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('GCLOUD_PROJECT is not set; expected a Firebase project id');
  await rebuildJobIndex(getAdminFirestore());
  console.log(`Rebuilt the job index of ${projectId}.`);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
