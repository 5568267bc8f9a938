/**
 * Returns a read-only view of `session` that is always in the phase `phaseIndex`. Its snapshot is
 * that phase's first before the phase, the current one during it, and the last one read after it.
 */
export function pinToPhase(session, phaseIndex) {
  let snapshot = session.getEntrySnapshot(phaseIndex);

  return {
    phases: session.phases,
    events: session.events,

    getSnapshot() {
      if (session.getSnapshot().phaseIndex === phaseIndex) snapshot = session.getSnapshot();
      return snapshot;
    },
  };
}
