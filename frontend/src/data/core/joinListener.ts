import { splitIntoChunks } from '@rolelight/domain';
import type { Listener } from './listeners';

interface Chunk<Child> {
  parentIds: string[];
  /** Undefined until the chunk's first snapshot. */
  children?: Child[];
  unsubscribe: () => void;
}

/**
 * Follows the children of a changing list of parents, with one query per `chunkSize` parents.
 * Running queries are kept when parents are added, so their documents are not read again.
 */
export function createJoinListener<Parent extends { id: string }, Child>(
  parentListener: Listener<Parent[]>,
  chunkSize: number,
  createChildListener: (parentIds: string[]) => Listener<Child[]>,
): Listener<{ parents: Parent[]; children: Child[] }> {
  return (onValue, onError) => {
    const chunks = new Set<Chunk<Child>>();
    let parents: Parent[] = [];

    function emitIfComplete(): void {
      const childLists = [...chunks].map((chunk) => chunk.children);
      if (childLists.every((children) => children !== undefined)) onValue({ parents, children: childLists.flat() });
    }

    function addChunk(parentIds: string[]): void {
      const chunk: Chunk<Child> = {
        parentIds,
        unsubscribe: createChildListener(parentIds)((children) => {
          chunk.children = children;
          emitIfComplete();
        }, onError),
      };
      chunks.add(chunk);
    }

    function removeChunk(chunk: Chunk<Child>): void {
      chunk.unsubscribe();
      chunks.delete(chunk);
    }

    const unsubscribeFromParents = parentListener((nextParents) => {
      parents = nextParents;
      const parentIds = new Set(parents.map((parent) => parent.id));
      [...chunks].filter((chunk) => chunk.parentIds.some((id) => !parentIds.has(id))).forEach(removeChunk);

      const subscribedIds = new Set([...chunks].flatMap((chunk) => chunk.parentIds));
      const addedIds = [...parentIds].filter((id) => !subscribedIds.has(id));
      splitIntoChunks(addedIds, chunkSize).forEach(addChunk);
      emitIfComplete();
    }, onError);

    return () => {
      unsubscribeFromParents();
      chunks.forEach(removeChunk);
    };
  };
}
