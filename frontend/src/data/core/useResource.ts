import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../contexts/AccountContext';
import { applyEdit, getWritesToResource } from './resource';
import type { Resource } from './resource';

/**
 * Returns the stored copy at once and then live server data, with queued edits applied.
 * Offline the result has both `data` and `error`; show `data` whenever it is defined.
 * `resource` must keep its identity between renders.
 */
export function useResource<Value>(resource: Resource<Value>): UseQueryResult<Value> {
  const { uid, cache, queue } = useAccount();
  const edits = useStore(
    queue.store,
    useShallow(({ pendingEdits }) =>
      pendingEdits.filter((edit) => getWritesToResource(resource, edit, uid).length > 0),
    ),
  );
  const applyPendingEdits = useCallback(
    (serverValue: Value) => edits.reduce((value, edit) => applyEdit(resource, value, edit, uid), serverValue),
    [edits, resource, uid],
  );
  return useQuery({ ...cache.getQueryOptions(resource), select: applyPendingEdits });
}
