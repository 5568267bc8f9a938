/** Runs in the page: logs each play() to `window.audioPlays`, and keeps each channel's element. */
export function recordAudio() {
  const { play, pause } = HTMLMediaElement.prototype;
  window.audioPlays = [];
  window.audioElements = {};

  HTMLMediaElement.prototype.play = function recordPlay() {
    const match = /audio\/(voice|tones|background)\/([\w-]+)\./.exec(decodeURIComponent(this.src));
    if (match) {
      const [, channel, id] = match;
      this.playRecord = {
        channel,
        id,
        url: this.src,
        volume: this.volume,
        atMs: performance.now(),
      };
      window.audioPlays.push(this.playRecord);
      window.audioElements[channel] = this;
    }
    return play.call(this);
  };

  HTMLMediaElement.prototype.pause = function recordPause() {
    if (this.playRecord) this.playRecord.pausedAtMs ??= performance.now();
    return pause.call(this);
  };
}
