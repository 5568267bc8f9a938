import { createObservable } from "../../utils/createObservable";
import { decodeEnvelope, encodeEnvelope } from "./envelope";

/**
 * Creates the in-memory value of one storage `key`. `update` changes it at once; `read` and
 * `write` do the I/O, reject when `storage` does, and must not run concurrently.
 */
export function createPersistentValue({ key, parse, storage, onUpdate }) {
  const observable = createObservable(parse(undefined));
  // Until the key has been read, updates are kept so that they can be replayed on the stored value.
  let updatesBeforeRead = [];
  let damagedText = null;
  let storedValue = observable.getValue();

  return {
    getValue: observable.getValue,
    subscribe: observable.subscribe,
    isRead: () => updatesBeforeRead === null,
    hasUnsavedChanges: () => observable.getValue() !== storedValue,

    update(applyChange) {
      updatesBeforeRead?.push(applyChange);
      observable.setValue(applyChange(observable.getValue()));
      onUpdate();
    },

    /** Resolves to whether the stored text was damaged. */
    async read() {
      const text = await storage.getItem(key);
      const { value, isDamaged } = decodeEnvelope(text, parse);
      const currentValue = updatesBeforeRead.reduce((result, change) => change(result), value);
      updatesBeforeRead = null;
      damagedText = isDamaged ? text : null;
      storedValue = isDamaged ? undefined : value;
      observable.setValue(currentValue);
      return isDamaged;
    },

    async write() {
      if (damagedText !== null) {
        await storage.setItem(`${key}.backup.${Date.now()}`, damagedText);
        damagedText = null;
      }
      const value = observable.getValue();
      await storage.setItem(key, encodeEnvelope(value));
      storedValue = value;
    },
  };
}
