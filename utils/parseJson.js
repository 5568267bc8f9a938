/** Returns the value of the JSON `text`, or null if it is not valid JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
