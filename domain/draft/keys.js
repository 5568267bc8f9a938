let keyCount = 0;

/** Returns `entry` with a new `key`. An exercise may repeat, so a draft's rows need their own ids. */
export function addKey(entry) {
  keyCount += 1;
  return { ...entry, key: `row-${keyCount}` };
}

export function addBlockKeys(block) {
  return addKey({ ...block, items: block.items.map(addKey) });
}

export function findKeyIndex(entries, key) {
  return entries.findIndex((entry) => entry.key === key);
}

/** Returns `entries` with the one that has `key` replaced by the entries `getEntries(entry)`. */
export function replaceEntry(entries, key, getEntries) {
  return entries.flatMap((entry) => (entry.key === key ? getEntries(entry) : entry));
}

export function moveEntry(entries, key, targetIndex) {
  const otherEntries = replaceEntry(entries, key, () => []);
  otherEntries.splice(targetIndex, 0, entries[findKeyIndex(entries, key)]);
  return otherEntries;
}
