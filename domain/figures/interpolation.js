/** Returns the pose of `figure` at `elapsedMs`. The cycle repeats, and time 0 is the first pose. */
export function interpolatePose(figure, elapsedMs) {
  "worklet";
  const { keyframes } = figure;
  let index = 0;
  let offsetMs = elapsedMs % figure.cycleMs;
  while (offsetMs >= keyframes[index].durationMs) {
    offsetMs -= keyframes[index].durationMs;
    index += 1;
  }

  const { pose: startPose, durationMs, tracks, stepHeights } = keyframes[index];
  const progress = offsetMs / durationMs;
  const pose = {};
  for (const part in startPose) {
    pose[part] = { ...startPose[part] };
  }
  for (const { part, channel, linear, quadratic, cubic } of tracks) {
    pose[part][channel] += progress * (linear + progress * (quadratic + progress * cubic));
  }

  // A hand or foot that steps to its next position follows an arc instead of sliding.
  for (const limbName in stepHeights) {
    pose[limbName].y += stepHeights[limbName] * Math.sin(Math.PI * progress) ** 2;
  }
  return pose;
}
