import { startSession } from "../../test/helpers/startSession";
import { pinToPhase } from "./pinToPhase";

function pinFirstWork() {
  const { session, clock } = startSession();
  return { session, clock, phaseSession: pinToPhase(session, 1) };
}

test("is at the start of a phase that has not begun", () => {
  const { clock, phaseSession } = pinFirstWork();

  clock.advance(9000);

  expect(phaseSession.getSnapshot()).toMatchObject({
    phaseIndex: 1,
    elapsedSec: 0,
    remainingSec: 20,
  });
});

test("follows the session during its phase", () => {
  const { session, clock, phaseSession } = pinFirstWork();

  clock.advance(15_000);

  expect(phaseSession.getSnapshot()).toBe(session.getSnapshot());
});

test("keeps its last snapshot after its phase", () => {
  const { session, clock, phaseSession } = pinFirstWork();
  clock.advance(15_000);
  const lastSnapshot = phaseSession.getSnapshot();

  session.skip();

  expect(phaseSession.getSnapshot()).toBe(lastSnapshot);
});
