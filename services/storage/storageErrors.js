// SQLite on Android, Foundation and POSIX on iOS, and a quota such as that of NSUserDefaults.
const STORAGE_FULL_PATTERN = /SQLITE_FULL|disk is full|Code=640\b|No space left|quota/i;

export function isStorageFullError(error) {
  return STORAGE_FULL_PATTERN.test(String(error));
}
