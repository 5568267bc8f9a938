import { systemClock } from "./clock";
import { createPressGuard } from "./createPressGuard";

const createTap = (focusId, x = 100) => ({ key: "touch", point: { x, y: 100 }, focusId });

function acceptSecondPress(firstPress, secondPress, delayMs = 300) {
  const guard = createPressGuard(systemClock);
  guard.acceptPress(firstPress);
  jest.advanceTimersByTime(delayMs);
  return guard.acceptPress(secondPress);
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ["a tap on what appeared under the finger", createTap("a"), createTap("b", 110), false],
  ["a tap on the same control", createTap("a"), createTap("a"), true],
  ["a tap on the neighbouring control", createTap("a"), createTap("b", 148), true],
  ["the same key on another screen", { key: "play", scope: 1 }, { key: "play", scope: 2 }, false],
  ["another key on another screen", { key: "ok", scope: 1 }, { key: "play", scope: 2 }, true],
  ["OK in a sequence", { key: "ok" }, { key: "ok", focusId: "b", isSequence: true }, true],
])("after 300 ms, %s", (_, firstPress, secondPress, expected) => {
  expect(acceptSecondPress(firstPress, secondPress)).toBe(expected);
});

test("accepts a tap on another control after 400 ms", () => {
  expect(acceptSecondPress(createTap("a"), createTap("b"), 400)).toBe(true);
});
