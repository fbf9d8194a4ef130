import { IN_FILTER_MAX_VALUE_COUNT, interviewSchema, slotSchema } from '@rolelight/domain';
import type { Interview, Slot } from '@rolelight/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { collection, query, where } from 'firebase/firestore';
import { z } from 'zod';
import { applicationsResource } from './applications';
import { createJoinListener } from './core/joinListener';
import { createQueryListener, mapListener } from './core/listeners';
import { defineCollectionResource } from './core/resource';
import type { Resource } from './core/resource';
import { useResource } from './core/useResource';

export const interviewsResource = defineCollectionResource({
  key: 'interviews',
  schema: interviewSchema,
  getPath: () => 'interviews',
  ownerField: 'profileId',
});

export const slotsResource: Resource<Slot[]> = {
  key: 'slots',
  schema: z.array(slotSchema),
  createListener(context) {
    // A company proposes slots only from the shortlist on.
    const applicationListener = mapListener(applicationsResource.createListener(context), (applications) =>
      applications.filter(({ status }) => status !== 'interested'),
    );
    const joinListener = createJoinListener(applicationListener, IN_FILTER_MAX_VALUE_COUNT, (applicationIds) => {
      const slotsQuery = query(collection(context.firestore, 'slots'), where('applicationId', 'in', applicationIds));
      return createQueryListener(context, slotsQuery, slotSchema);
    });
    return mapListener(joinListener, ({ children }) => children);
  },
};

export function useInterviews(): UseQueryResult<Interview[]> {
  return useResource(interviewsResource);
}

export function useSlots(): UseQueryResult<Slot[]> {
  return useResource(slotsResource);
}
