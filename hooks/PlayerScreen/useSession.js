import { useEffect, useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { useSetting } from "../../context/userData";
import { buildPhases } from "../../domain/phases";
import { createSession } from "../../domain/session";
import { useLatestCallback } from "../shared/useLatestCallback";
import { useSessionValue } from "./useSessionValue";

/** Runs `plan` with sound for as long as the Player is mounted. */
export function useSession(plan, { onComplete, onEnd }) {
  const { audio, clock } = useServices();
  const getReadySec = useSetting("getReadySec");
  const [session] = useState(() =>
    createSession({ phases: buildPhases(plan, getReadySec), clock }),
  );
  const state = useSessionValue(session, (snapshot) => snapshot.state);

  useEffect(() => {
    const detachAudio = audio.attachSession(session);
    // The first play() can block for hundreds of milliseconds, so the clock starts after warm-up.
    audio.prepare().then(session.start);
    return () => {
      detachAudio();
      session.abandon();
    };
  }, [audio, session]);

  const handleStateChange = useLatestCallback(() => {
    if (state === "completed") onComplete(session.getResult());
    if (state === "abandoned") onEnd();
  });
  useEffect(() => handleStateChange(), [handleStateChange, state]);

  return { session, isPaused: state === "paused" };
}
