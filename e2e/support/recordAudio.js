/** Runs in the page: logs each play() to `window.audioPlays`, and keeps the elements that played. */
export function recordAudio() {
  const { play } = HTMLMediaElement.prototype;
  window.audioPlays = [];
  window.audioElements = {};

  HTMLMediaElement.prototype.play = function recordPlay() {
    const match = /audio\/(voice|tones|background)\/([\w-]+)\./.exec(decodeURIComponent(this.src));
    if (match) {
      const [, channel, id] = match;
      window.audioPlays.push({
        channel,
        id,
        url: this.src,
        volume: this.volume,
        atMs: performance.now(),
      });
      window.audioElements[channel] = this;
    }
    return play.call(this);
  };
}
