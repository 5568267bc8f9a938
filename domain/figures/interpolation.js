/** Returns the slope at `value`: 0 at an extreme or beside an equal value, so nothing overshoots. */
function getMonotoneSlope(previousValue, value, nextValue, previousMs, nextMs) {
  "worklet";
  const slopeBefore = (value - previousValue) / previousMs;
  const slopeAfter = (nextValue - value) / nextMs;
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

/** Interpolates one channel between the middle two of four `keyframes` with a Hermite spline. */
function interpolateChannel(keyframes, part, channel, progress) {
  "worklet";
  const before = keyframes[0].pose[part][channel];
  const start = keyframes[1].pose[part][channel];
  const end = keyframes[2].pose[part][channel];
  const after = keyframes[3].pose[part][channel];
  const { durationMs } = keyframes[1];
  const startSlope = getMonotoneSlope(before, start, end, keyframes[0].durationMs, durationMs);
  const endSlope = getMonotoneSlope(start, end, after, durationMs, keyframes[2].durationMs);
  const remainder = 1 - progress;
  return (
    start +
    (end - start) * progress * progress * (3 - 2 * progress) +
    durationMs * progress * remainder * (startSlope * remainder - endSlope * progress)
  );
}

/** Returns the pose of `figure` at `elapsedMs`. The cycle repeats, and time 0 is the still. */
export function interpolatePose(figure, elapsedMs) {
  "worklet";
  const { keyframes } = figure;
  let index = 0;
  let offsetMs = elapsedMs % figure.cycleMs;
  while (offsetMs >= keyframes[index].durationMs) {
    offsetMs -= keyframes[index].durationMs;
    index += 1;
  }

  const count = keyframes.length;
  const neighbors = [-1, 0, 1, 2].map((step) => keyframes[(index + step + count) % count]);
  const progress = offsetMs / keyframes[index].durationMs;
  const pose = {};
  for (const part of Object.keys(keyframes[index].pose)) {
    pose[part] = {};
    for (const channel of Object.keys(keyframes[index].pose[part])) {
      pose[part][channel] = interpolateChannel(neighbors, part, channel, progress);
    }
  }

  // A hand or foot that steps to its next position follows an arc instead of sliding.
  const { stepHeights } = keyframes[index];
  for (const limbName of Object.keys(stepHeights)) {
    pose[limbName].y += stepHeights[limbName] * Math.sin(Math.PI * progress) ** 2;
  }
  return pose;
}
