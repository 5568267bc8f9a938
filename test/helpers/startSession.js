import { buildPhases } from "../../domain/phases";
import { createSession } from "../../domain/session/createSession";
import { createPlan } from "./createPlan";

/** A clock whose timeouts run `getJitterMs()` after they are due. */
export function createManualClock(getJitterMs = () => 0) {
  const timeouts = new Set();
  let nowMs = 1000.25;

  return {
    timeouts,
    now: () => nowMs,
    clearTimeout: (timeout) => timeouts.delete(timeout),

    setTimeout(callback, delayMs) {
      const timeout = { callback, dueAtMs: nowMs + Math.max(1, delayMs + getJitterMs()) };
      timeouts.add(timeout);
      return timeout;
    },

    /** Moves time without running timeouts, as a blocked thread does. */
    stall(durationMs) {
      nowMs += durationMs;
    },

    advance(durationMs) {
      const endMs = nowMs + durationMs;
      for (const timeout of timeouts) {
        if (timeout.dueAtMs > endMs) continue;
        timeouts.delete(timeout);
        nowMs = Math.max(nowMs, timeout.dueAtMs);
        timeout.callback();
      }
      nowMs = endMs;
    },
  };
}

/** Starts a session of 10 s get-ready and the plan of `planOptions`, by default Tabata. */
export function startSession(planOptions, getJitterMs) {
  const clock = createManualClock(getJitterMs);
  const session = createSession({ phases: buildPhases(createPlan(planOptions), 10), clock });
  const events = [];
  session.events.on("*", (name, snapshot) => events.push({ name, ...snapshot }));
  session.start();
  return { session, clock, events };
}
