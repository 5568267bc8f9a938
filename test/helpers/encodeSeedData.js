import { encodeRecords } from "../../domain/stored/format";

const RECORD_CONVERTERS = {
  settings: (settings) => Object.entries(settings).map(([id, value]) => ({ id, value })),
  presets: (presets) => Object.entries(presets).map(([id, changes]) => ({ id, ...changes })),
};

/**
 * Returns the storage entries, as [key, text], of `data`. It maps a collection's name to raw text,
 * to its records, or for settings and presets to an object by id.
 */
export function encodeSeedData(data) {
  return Object.entries(data).map(([name, value]) => [
    `roundcall.${name}`,
    typeof value === "string" ? value : encodeRecords(RECORD_CONVERTERS[name]?.(value) ?? value),
  ]);
}
