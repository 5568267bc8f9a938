import { getToneEndMs } from "../../domain/coach/clips";
import { createCoach } from "../../domain/coach/createCoach";
import { createFinishCue } from "../../domain/coach/cues";
import { MAX_STALE_MS } from "../../domain/coach/selectWording";
import { getPhaseToneId } from "../../domain/coach/tones";
import { createTimer } from "../createTimer";
import { createCueQueue } from "./createCueQueue";

// Loading blocks the JavaScript thread on Android, so it waits for the new phase to render.
const PRELOAD_DELAY_MS = 50;

/** Subscribes to `session`, and plays its tones, voice and background. */
export function createWorkoutAudio({
  session,
  channels,
  keepAlive,
  clock,
  random,
  getSettings,
  onResume,
}) {
  const { phases } = session;
  const { effects, background } = channels;
  const coach = createCoach({ phases, random });
  const queue = createCueQueue({
    ...channels,
    clock,
    getSettings,
    onClipSpoken: coach.recordSpokenClip,
    onTonePlayed: preloadNextTone,
  });
  const preloadTimer = createTimer(clock);
  let isAttached = true;
  let isPhaseAnnounced = false;
  let hasCompleted = false;

  function getToneId(phaseIndex) {
    return getPhaseToneId(phases, phaseIndex, getSettings().tones);
  }

  function preloadNextTone() {
    effects.preload(getToneId(session.getSnapshot().phaseIndex + 1));
  }

  function playTone(toneId) {
    effects.stopIfAudible();
    effects.play(toneId);
  }

  function announcePhase(snapshot) {
    const { phaseIndex, elapsedMs, startMs, limitMs } = snapshot;
    const toneId = getToneId(phaseIndex);
    const isStale = elapsedMs > MAX_STALE_MS;
    if (!isStale) playTone(toneId);
    queue.start({
      cues: coach.enterPhase(snapshot, toneId),
      startMs,
      durationMs: limitMs,
      minDelayMs: isStale ? 0 : getToneEndMs(toneId),
    });
    isPhaseAnnounced = true;
    preloadTimer.start(PRELOAD_DELAY_MS, () => {
      queue.preloadNextCue();
      preloadNextTone();
    });
  }

  function playBackground() {
    background.play(getSettings().bgTrack);
  }

  function handlePhase(snapshot) {
    isPhaseAnnounced = false;
    if (snapshot.state === "running") playPhase(snapshot);
  }

  function handleResume(snapshot) {
    onResume();
    keepAlive.resume();
    playPhase(snapshot);
  }

  function playPhase(snapshot) {
    if (isPhaseAnnounced) queue.resume(snapshot.startMs);
    else announcePhase(snapshot);
    playBackground();
  }

  function handleLap(snapshot) {
    if (snapshot.state !== "running") return;
    playTone("done");
    const { startMs, limitMs } = snapshot;
    queue.start({ cues: coach.getLapCues(snapshot), startMs, durationMs: limitMs });
  }

  function handleAdjust(snapshot) {
    if (isPhaseAnnounced) queue.replaceCues(coach.getRemainingCues(snapshot), snapshot.limitMs);
  }

  function handlePause() {
    queue.stop();
    effects.stop();
    background.pause();
  }

  function handleComplete() {
    hasCompleted = true;
    background.stop();
    const toneId = getToneId(phases.length);
    playTone(toneId);
    queue.start({
      cues: [createFinishCue(toneId)],
      startMs: clock.now(),
      durationMs: Infinity,
    });
    preloadTimer.start(PRELOAD_DELAY_MS, queue.preloadNextCue);
  }

  function stopSounds() {
    preloadTimer.cancel();
    queue.stop();
    effects.stop();
    background.stop();
  }

  const handlerEntries = Object.entries({
    phase: handlePhase,
    // A digit is due with a tick. Its own timeout would wait for the render of that tick.
    tick: queue.speakDueCue,
    adjust: handleAdjust,
    lap: handleLap,
    undo: () => playTone("limit"),
    resume: handleResume,
    pause: handlePause,
    complete: handleComplete,
    abandon: stopSounds,
  });

  function unsubscribe() {
    isAttached = false;
    for (const [eventName, handler] of handlerEntries) session.events.off(eventName, handler);
  }

  function dispose() {
    unsubscribe();
    stopSounds();
  }

  for (const [eventName, handler] of handlerEntries) session.events.on(eventName, handler);
  effects.preload(getToneId(0));

  return {
    dispose,
    isAttached: () => isAttached,

    /** Returns whether the workout holds the channels: unless paused, and through the completion cue. */
    isActive: () => (isAttached && session.getSnapshot().state !== "paused") || queue.isActive(),

    /** Unsubscribes and stops all sound, except the completion tone and cue. */
    detach() {
      if (!isAttached) return;
      if (hasCompleted) unsubscribe();
      else dispose();
    },

    applySettings() {
      if (isAttached && session.getSnapshot().state === "running") playBackground();
      if (getSettings().voiceVol === 0) background.restore();
    },
  };
}
