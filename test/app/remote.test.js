import { screen } from "@testing-library/react-native";
import { renderApp } from "./renderApp";

let app;

const getValue = (label) =>
  screen.getByLabelText(label, { includeHiddenElements: true }).props.accessibilityValue.now;
const getRounds = () => getValue("Rounds");
const performAction = (name, actionName) =>
  app.dispatch(() =>
    app.getControl(name).props.onAccessibilityAction({ nativeEvent: { actionName } }),
  );

beforeEach(async () => {
  app = await renderApp();
});

describe("on a value row", () => {
  beforeEach(async () => {
    await app.select("Tabata");
    await app.focus("Rounds");
  });

  test("a swipe steps the value", async () => {
    await app.swipe("swipeLeft");

    expect(getRounds()).toBe(7);
  });

  test("a held direction repeats", async () => {
    await app.startHold("longRight");
    await app.advance(440);

    expect(getRounds()).toBe(13);
  });

  test.each([
    ["its release", () => app.endHold("longRight")],
    ["a blur", () => app.focus("Rest")],
    ["backgrounding", () => app.emitAppState("change", "background")],
  ])("a held direction stops on %s", async (_, stopHold) => {
    await app.startHold("longRight");

    await stopHold();
    await app.advance(2000);

    expect([getRounds(), getValue("Rest")]).toEqual([9, 10]);
  });

  test("the screen reader's increment action steps the value", async () => {
    await performAction("Rounds", "increment");

    expect(app.getControl("Rounds")).toHaveAccessibilityValue({
      text: "9",
      min: 1,
      max: 50,
      now: 9,
    });
  });

  test("the row has the role from which iOS derives its adjustable trait", () => {
    const { role, accessibilityRole } = app.getControl("Rounds").props;

    expect([role, accessibilityRole]).toEqual([undefined, "adjustable"]);
  });

  test("keys do not reach the row while the Player covers it", async () => {
    await app.press("playPause");

    await app.press("right");

    expect(getRounds()).toBe(8);
  });

  test("holding OK on Start restores the preset and does not start it", async () => {
    await app.press("right");
    await app.focus("Start");

    await app.pressOk(800);

    expect([getRounds(), screen.queryByTestId("countdown")]).toEqual([8, null]);
  });
});

describe("on a card", () => {
  test("OK held for less than 800 ms is a press", async () => {
    await app.pressOk(750);

    expect(screen.getByText("Total time")).toBeOnTheScreen();
  });

  test("releasing a held OK does not choose the menu's first action", async () => {
    await app.pressOk(800);

    expect(screen.getByText("Restore original")).toBeOnTheScreen();
  });

  test("it is not left dimmed when the release goes to its menu", async () => {
    await app.pressOk(800);

    await app.pressBack();

    expect(app.getControl("Tabata")).not.toHaveStyle({ opacity: 0.65 });
  });

  test("a held OK opens no menu after focus has moved on", async () => {
    await app.pressOkIn();
    await app.focus("EMOM 10");

    await app.advance(1000);

    expect(screen.queryByText("Restore original")).toBeNull();
  });

  test("TalkBack's activate action opens it", async () => {
    await performAction("Tabata", "activate");

    expect(app.getFocusedLabel()).toBe("Start");
  });
});

test("a doubled press on Save stores one routine", async () => {
  await app.select("New routine", "Push-ups", "Done", ...Array(5).fill("Next"));
  const { onPressIn, onPressOut } = app.getControl("Save").props;

  await app.dispatch(() =>
    [onPressIn, onPressOut, onPressIn, onPressOut].forEach((handler) => handler({})),
  );

  expect(app.services.userData.routines.getValue()).toHaveLength(1);
});
