import type { Interview } from '@rolelight/domain';

export function getRoomPath({ id }: Pick<Interview, 'id'>) {
  return `/interviews/${id}/room`;
}
