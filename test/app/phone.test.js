import { fireEvent, screen } from "@testing-library/react-native";
import { Platform, StatusBar } from "react-native";
import { MIXED_ROUTINE } from "../../dev/sampleData";
import { renderApp } from "./renderApp";

let app;

async function tap(...names) {
  for (const name of names) {
    app.services.pressGuard.reset();
    await app.dispatch(() => fireEvent.press(app.getControl(name)));
  }
}

beforeEach(async () => {
  jest.spyOn(Platform, "isTV", "get").mockReturnValue(false);
  app = await renderApp();
});

test("steps a value with its + button", async () => {
  await tap("Tabata", "Increase Rounds");

  expect(app.getText("total-time")).toBe("4:30");
});

test("pauses a workout with its button", async () => {
  await tap("Tabata", "Start", "Pause");

  expect(screen.getByText("Paused")).toBeOnTheScreen();
});

test("stores in AsyncStorage on both platforms", async () => {
  await tap("Settings", "Beat");

  expect(app.storage.getRecords("settings")).toEqual([{ id: "bgTrack", value: "beat" }]);
});

test("steps once for a hardware Enter, which Android also sends as a click", async () => {
  await tap("Tabata");

  await app.advance(1000);

  for (const eventName of ["onPressIn", "onPressOut", "onClick"]) {
    await app.dispatch(() =>
      app.getControl("Increase Rounds").props[eventName]({ nativeEvent: {} }),
    );
  }

  expect(app.getText("total-time")).toBe("4:30");
});

test("has a dark status bar over amber only", async () => {
  const getBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
  await tap("Tabata", "Start");
  const getReadyStyle = getBarStyle();

  await tap("Skip");

  expect([getReadyStyle, getBarStyle()]).toEqual(["dark-content", "light-content"]);
});

test("marks the picker's counter as a native live region", async () => {
  await tap("New routine");

  expect(screen.getByText(/^0 of 20/)).toHaveProp("accessibilityLiveRegion", "polite");
});

test("makes a dialog natively modal for screen readers", async () => {
  await tap("More options for Tabata");

  expect(screen.UNSAFE_getByProps({ accessibilityViewIsModal: true })).toBeTruthy();
});

test("says that nothing is sent in a build without a report endpoint", async () => {
  await tap("Settings");

  expect(screen.getByText(/^Nothing is sent/)).toBeOnTheScreen();
});

describe("a screen reader's action", () => {
  const listLabels = (pattern) =>
    screen.getAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel.split(",")[0]);
  const sendAction = (name, actionName) =>
    app.dispatch(() =>
      app.getControl(name).props.onAccessibilityAction({ nativeEvent: { actionName } }),
    );

  beforeEach(async () => {
    screen.unmount();
    app = await renderApp({ data: { routines: [MIXED_ROUTINE] } });
    await tap(MIXED_ROUTINE.name);
  });

  test("moves a block down", async () => {
    await sendAction("Warm-up", "moveDown");

    expect(listLabels(/, block \d,/)).toEqual(["Circuit", "Warm-up", "Sets", "Cool-down"]);
  });

  test("moves an item up", async () => {
    await tap("Circuit");

    await sendAction("Push-ups", "moveUp");

    expect(listLabels(/^(Squats|Push-ups),/)).toEqual(["Push-ups", "Squats"]);
  });
});
