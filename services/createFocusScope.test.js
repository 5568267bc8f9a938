import { createFocusScope } from "./createFocusScope";

const FRAME_MS = 16;

let scope;
let requestedViews;

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_MS);
  globalThis.cancelAnimationFrame = (frameId) => clearTimeout(frameId);
  requestedViews = [];
  scope = createFocusScope({
    requestFocus: (view) => requestedViews.push(view),
    defaultFocusId: "first",
  });
  scope.registerView("first", "firstView");
  scope.setActive(true);
  await jest.advanceTimersByTimeAsync(0);
});

test("repeats an unanswered request on the next frame", async () => {
  await jest.advanceTimersByTimeAsync(FRAME_MS);

  expect(requestedViews).toEqual(["firstView", "firstView"]);
});

test("does not repeat a request that was answered", async () => {
  scope.handleNativeFocus("first");

  await jest.advanceTimersByTimeAsync(FRAME_MS);

  expect(requestedViews).toEqual(["firstView"]);
});

test("ignores the engine's own choice while a request is pending", () => {
  scope.registerView("second", "secondView");

  scope.handleNativeFocus("second");

  expect(scope.focusedId.getValue()).toBe("first");
});

test("focuses a target that is mounted after the default took focus", async () => {
  scope.moveFocus("late");
  await jest.advanceTimersByTimeAsync(FRAME_MS);
  scope.handleNativeFocus("first");

  scope.registerView("late", "lateView");
  await jest.advanceTimersByTimeAsync(0);

  expect(requestedViews.at(-1)).toBe("lateView");
});

test("follows the focused item when a list recycles its view", async () => {
  const unregister = scope.registerView("item", "oldCell");
  scope.handleNativeFocus("first");
  scope.handleNativeFocus("item");

  unregister();
  scope.registerView("item", "newCell");
  await jest.advanceTimersByTimeAsync(0);

  expect(requestedViews.at(-1)).toBe("newCell");
});

test("accepts a native move straight after a request for the focused view", () => {
  scope.registerView("second", "secondView");
  scope.handleNativeFocus("first");
  scope.moveFocus("first");

  scope.handleNativeFocus("second");

  expect(scope.focusedId.getValue()).toBe("second");
});
