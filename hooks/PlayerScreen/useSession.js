import { useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { useServices } from "../../context/ServicesContext";
import { useSetting } from "../../context/userData";
import { buildPhases } from "../../domain/phases";
import { createSession } from "../../domain/session";
import { subscribeTo } from "../../utils/subscribeTo";
import { useLatestCallback } from "../shared/useLatestCallback";

/** Runs `plan` with sound for as long as the Player is mounted, and returns its latest snapshot. */
export function useSession(plan, { onComplete, onEnd }) {
  const { audio, clock } = useServices();
  const getReadySec = useSetting("getReadySec");
  const [session] = useState(() =>
    createSession({ phases: buildPhases(plan, getReadySec), clock }),
  );
  const subscribe = useCallback(
    (listener) => subscribeTo(session.events, "*", listener),
    [session],
  );
  const snapshot = useSyncExternalStore(subscribe, session.getSnapshot);

  useEffect(() => {
    const detachAudio = audio.attachSession(session);
    // The first play() can block for hundreds of milliseconds, so the clock starts after warm-up.
    audio.prepare().then(session.start);
    return () => {
      detachAudio();
      session.abandon();
    };
  }, [audio, session]);

  const handleStateChange = useLatestCallback((state) => {
    if (state === "completed") onComplete(session.getResult());
    if (state === "abandoned") onEnd();
  });
  useEffect(() => handleStateChange(snapshot.state), [handleStateChange, snapshot.state]);

  return { session, snapshot };
}
