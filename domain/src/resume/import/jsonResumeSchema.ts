import { z } from 'zod';
import { skillSchema } from '../../records';
import { importedPreferencesSchema } from './importedProfile';

// Published resumes deviate from the standard, so a value of another type reads as empty and validation explains it.
const textSchema = z
  .union([z.string(), z.number()])
  .transform((value) => String(value).replace(/\r\n/g, '\n').trim())
  .catch('');

// An empty end date means "ongoing", so an object is kept as text for validation to refuse.
const endDateSchema = z.union([z.looseObject({}).transform((value) => JSON.stringify(value)), textSchema]).default('');

/** Also accepts a single item or no value. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => [value ?? []].flat(), z.array(itemSchema)).default([]);
}

/** Reads any other value as an object without keys. */
function createObjectSchema<Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}));
}

const workSchema = createObjectSchema({
  name: textSchema,
  /** The key of `name` before version 1.0 of the standard. */
  company: textSchema,
  position: textSchema,
  startDate: textSchema,
  endDate: endDateSchema,
  summary: textSchema,
  highlights: createListSchema(textSchema),
});

const educationSchema = createObjectSchema({
  institution: textSchema,
  studyType: textSchema,
  area: textSchema,
  startDate: textSchema,
  endDate: endDateSchema,
});

const skillGroupSchema = z.preprocess(
  (value) => (typeof value === 'string' ? { name: value } : value),
  createObjectSchema({ name: textSchema, level: textSchema, keywords: createListSchema(textSchema) }),
);

const skillDetailsSchema = skillSchema.pick({ name: true, kind: true, years: true });

export const jsonResumeSchema = createObjectSchema({
  basics: createObjectSchema({
    name: textSchema,
    label: textSchema,
    email: textSchema,
    phone: textSchema,
    location: createObjectSchema({ city: textSchema, countryCode: textSchema }),
  }),
  work: createListSchema(workSchema),
  education: createListSchema(educationSchema),
  skills: createListSchema(skillGroupSchema),
  meta: createObjectSchema({
    rolelight: createObjectSchema({
      skills: z.array(skillDetailsSchema).catch([]),
      preferences: importedPreferencesSchema.optional().catch(undefined),
    }),
  }),
});
export type JsonResumeSource = z.infer<typeof jsonResumeSchema>;
