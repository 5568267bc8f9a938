/** Returns whether `key` asks to play. Some remotes have separate Play and Pause keys. */
export function isPlayKey(key) {
  return key === "playPause" || key === "play";
}
