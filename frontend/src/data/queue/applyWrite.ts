import type { DocumentWrite } from './edit';

type Fields = Record<string, unknown>;

function isMap(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function mergeFields(target: object, changes: Fields): Fields {
  const merged: Fields = { ...target };
  for (const [name, change] of Object.entries(changes)) {
    const value = merged[name];
    merged[name] = isMap(value) && isMap(change) ? mergeFields(value, change) : change;
  }
  return merged;
}

/** Computes locally what `write` does on the server. Null stands for a document that does not exist. */
export function applyWrite(document: object | null, write: DocumentWrite, writeTime: number): object | null {
  if (write.type === 'delete') return null;
  if (write.type === 'create' && document !== null) return document;

  const fields = mergeFields(document ?? {}, write.fields);
  for (const name of write.timestampFields ?? []) fields[name] = writeTime;
  if (write.deletedEntry) {
    const { mapField, id } = write.deletedEntry;
    fields[mapField] = Object.fromEntries(Object.entries(fields[mapField] ?? {}).filter(([key]) => key !== id));
  }
  return fields;
}
