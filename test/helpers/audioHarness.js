import { buildPhases } from "../../domain/phases";
import { createSession } from "../../domain/session/createSession";
import { createAudio } from "../../services/audio/createAudio";
import { systemClock } from "../../services/clock";
import { createFakeAudio } from "./createFakeAudio";
import { createPlan } from "./createPlan";

export const SETTINGS = {
  voiceVol: 80,
  effectsVol: 60,
  bgVol: 50,
  bgTrack: "gym",
  tones: "classic",
  encouragement: true,
  keepRunning: false,
};
export const COUNTDOWN = ["count-3", "count-2", "count-1"];
export const SQUATS = { exerciseIds: ["squats"] };

let stalledMs = 0;
const clock = { ...systemClock, now: () => systemClock.now() + stalledMs };

export const advance = (durationMs) => jest.advanceTimersByTime(durationMs);

/** Also runs promise callbacks, which deliver the players' statuses and the audio mode's result. */
export const advanceAsync = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export function createTestAudio({ settings, isTV = false, fake = createFakeAudio() } = {}) {
  const audio = createAudio({ audioModule: fake.audioModule, clock, isTV, random: () => 0 });
  const onBackgroundError = jest.fn();
  audio.events.on("backgroundError", onBackgroundError);
  audio.applySettings({ ...SETTINGS, ...settings });
  return { audio, fake, onBackgroundError };
}

/** Starts a workout with a 10 s get-ready. */
export function startWorkout(planValues, { audio, ...context } = createTestAudio()) {
  const session = createSession({ phases: buildPhases(createPlan(planValues), 10), clock });
  const detach = audio.attachSession(session);
  session.start();
  return { audio, session, detach, ...context };
}

/** Moves the clock on without running timeouts, as a blocked thread does. */
export function stall(durationMs) {
  stalledMs += durationMs;
}

export async function prepareAudio(audio) {
  const prepared = audio.prepare();
  await advanceAsync(500);
  return prepared;
}

export const getBackgroundVolume = (fake) => fake.getAudibleSounds("background")[0].volume;
