import { isStorageFullError } from "./storageErrors";

test.each([
  ["database or disk is full (code 13 SQLITE_FULL)", true],
  ["Failed to write value.Error Domain=NSCocoaErrorDomain Code=640", true],
  ["Failed to write manifest file.Error Domain=NSPOSIXErrorDomain Code=28 No space left", true],
  ["Failed to write value.Error Domain=NSCocoaErrorDomain Code=513", false],
])("the message %j means a full device: %s", (message, expected) => {
  expect(isStorageFullError(new Error(message))).toBe(expected);
});
