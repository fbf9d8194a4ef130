import type { z } from 'zod';
import { normalizeName } from '../common';
import { criterionScoreSchema } from '../records';

export const criterionSchema = criterionScoreSchema.pick({ category: true, criterion: true });
export type Criterion = z.infer<typeof criterionSchema>;

export interface CategoryGroup<Item> {
  category: Criterion['category'];
  items: Item[];
}

/** Interviewers spell criteria differently, so names are compared case-insensitively within a category. */
export function getCriterionKey({ category, criterion }: Criterion): string {
  return `${category}:${normalizeName(criterion)}`;
}

/** Technical first. A category without items is omitted. */
export function groupByCategory<Item extends Criterion>(items: readonly Item[]): CategoryGroup<Item>[] {
  return criterionScoreSchema.shape.category.options
    .map((category) => ({ category, items: items.filter((item) => item.category === category) }))
    .filter((group) => group.items.length > 0);
}
