import { applicationStatusSchema } from '@rolelight/domain';
import { z } from 'zod';

/** An application as the employer server sends it to the dev panel, with the commands that apply to it now. */
export const panelApplicationSchema = z.object({
  id: z.string(),
  jobTitle: z.string(),
  companyName: z.string(),
  status: applicationStatusSchema,
  commands: z.array(z.object({ name: z.string(), label: z.string() })),
});
export type PanelApplication = z.infer<typeof panelApplicationSchema>;
