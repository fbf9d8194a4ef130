import { collection, query, where } from 'firebase/firestore';
import { z } from 'zod';
import { applyWrite } from '../queue/applyWrite';
import type { DocumentWrite, Edit } from '../queue/edit';
import { createDocumentListener, createQueryListener } from './listeners';
import type { DataContext, Listener } from './listeners';

/** Server data that the app follows live and keeps on the device. */
export interface Resource<Value> {
  /** Unique per account. It names the query and the stored copy. */
  key: string;
  schema: z.ZodType<Value>;
  createListener(context: DataContext): Listener<Value>;
  /** Absent for data that the candidate cannot edit. */
  editing?: {
    containsPath(path: string, uid: string): boolean;
    applyWrite(value: Value, write: DocumentWrite, writeTime: number): Value;
  };
}

export function getWritesToResource<Value>(resource: Resource<Value>, edit: Edit, uid: string): DocumentWrite[] {
  return edit.writes.filter((write) => resource.editing?.containsPath(write.path, uid));
}

/** Returns `value` as it will be once the server has accepted `edit`. */
export function applyEdit<Value>(resource: Resource<Value>, value: Value, edit: Edit, uid: string): Value {
  const { editing } = resource;
  if (!editing) return value;
  return getWritesToResource(resource, edit, uid).reduce(
    (editedValue, write) => editing.applyWrite(editedValue, write, edit.createdAt),
    value,
  );
}

function getDocumentId(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** A write that would leave an incomplete record, such as a merge into a deleted document, changes nothing. */
function applyWriteToItem<Item extends object>(
  item: Item | null,
  write: DocumentWrite,
  writeTime: number,
  schema: z.ZodType<Item>,
): Item | null {
  const fields = applyWrite(item, write, writeTime);
  if (fields === null) return null;
  return schema.safeParse({ ...fields, id: getDocumentId(write.path) }).data ?? item;
}

export function defineDocumentResource<Item extends object>(options: {
  key: string;
  schema: z.ZodType<Item>;
  getPath: (uid: string) => string;
}): Resource<Item | null> {
  const { key, schema, getPath } = options;
  return {
    key,
    schema: schema.nullable(),
    createListener: (context) => createDocumentListener(context, getPath(context.uid), schema),
    editing: {
      containsPath: (path, uid) => path === getPath(uid),
      applyWrite: (item, write, writeTime) => applyWriteToItem(item, write, writeTime, schema),
    },
  };
}

export function defineCollectionResource<Item extends { id: string }>(options: {
  key: string;
  schema: z.ZodType<Item>;
  getPath: (uid: string) => string;
  /** For a collection that candidates share: the field that holds the owner's uid. */
  ownerField?: string;
}): Resource<Item[]> {
  const { key, schema, getPath, ownerField } = options;
  return {
    key,
    schema: z.array(schema),
    createListener(context) {
      const filters = ownerField ? [where(ownerField, '==', context.uid)] : [];
      const itemsQuery = query(collection(context.firestore, getPath(context.uid)), ...filters);
      return createQueryListener(context, itemsQuery, schema);
    },
    editing: {
      containsPath: (path, uid) => path === `${getPath(uid)}/${getDocumentId(path)}`,
      applyWrite(items, write, writeTime) {
        const item = items.find(({ id }) => id === getDocumentId(write.path)) ?? null;
        const editedItem = applyWriteToItem(item, write, writeTime, schema);
        if (editedItem === null) return items.filter((other) => other !== item);
        if (item === null) return [...items, editedItem];
        return items.map((other) => (other === item ? editedItem : other));
      },
    },
  };
}
