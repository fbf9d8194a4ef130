import { z } from 'zod';

const documentWriteSchema = z.discriminatedUnion('type', [
  z.object({
    /** `create` leaves an existing document unchanged. `merge` changes only the given fields, also inside maps. */
    type: z.enum(['create', 'merge']),
    path: z.string(),
    /** JSON values only. Use null to clear a field. */
    fields: z.record(z.string(), z.unknown()),
    /** Fields that receive the server's time. */
    timestampFields: z.array(z.string()).optional(),
    deletedEntry: z.object({ mapField: z.string(), id: z.string() }).optional(),
  }),
  z.object({ type: z.literal('delete'), path: z.string() }),
]);
export type DocumentWrite = z.infer<typeof documentWriteSchema>;

/** Only the fields that the candidate changed, so that restoring a draft cannot undo a change made elsewhere. */
export const draftFieldsSchema = z.record(z.string(), z.unknown());
export type DraftFields = z.infer<typeof draftFieldsSchema>;

const formDraftSchema = z.object({ key: z.string(), fields: draftFieldsSchema });
export type FormDraft = z.infer<typeof formDraftSchema>;

export const editSchema = z.object({
  id: z.string(),
  createdAt: z.number(),
  /** Sent as one atomic batch. The first write is the one that is read back after a refusal. */
  writes: z.array(documentWriteSchema).min(1),
  /**
   * What the candidate reads if the server refuses the edit.
   * Null marks a background edit, which is neither counted as waiting nor reported.
   */
  refusalNotice: z.object({ title: z.string(), reason: z.string() }).nullable(),
  /** The id of the record or entry that screens mark as waiting. */
  subjectId: z.string().optional(),
  /** The typed values behind the edit, which the form shows again after a refusal. */
  draft: formDraftSchema.optional(),
});
export type Edit = z.infer<typeof editSchema>;
export type NewEdit = Omit<Edit, 'id' | 'createdAt'>;
