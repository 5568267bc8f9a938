/* Operations on a list of records that each have an `id`. */

export function findRecord(records, id) {
  return records.find((record) => record.id === id);
}

export function removeRecord(records, id) {
  return records.filter((record) => record.id !== id);
}

/** Returns `records` with `record` first, in place of any record that has its id. */
export function putRecord(records, record) {
  return [record, ...removeRecord(records, record.id)];
}

/** Returns `records` with the fields of `changes` set on the record that has its id, or on a new one. */
export function patchRecord(records, changes) {
  return putRecord(records, { ...findRecord(records, changes.id), ...changes });
}
