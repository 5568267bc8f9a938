/** Formats `totalSec` as m:ss. Minutes are not carried into hours. */
export function formatDuration(totalSec) {
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  return `${minutes}:${String(seconds).padStart(2, "0")}`;
}

/** Formats a total as m:ss, after a "~" if it includes an estimate. */
export function formatTotal({ totalSec, isEstimate }) {
  return `${isEstimate ? "~" : ""}${formatDuration(totalSec)}`;
}

/** Formats a countdown: bare seconds in a phase of at most 60 s, otherwise m:ss. */
export function formatCountdown(remainingSec, phaseDurationSec) {
  return phaseDurationSec <= 60 ? String(remainingSec) : formatDuration(remainingSec);
}
