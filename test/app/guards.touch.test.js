import { fireEvent, screen } from "@testing-library/react-native";
import { renderPhoneApp } from "../helpers/renderPhoneApp";

const TOUCH_EVENT = { nativeEvent: { pageX: 100, pageY: 300, locationX: 0 } };

let app;

/** Taps the control `name` at the point of TOUCH_EVENT. */
async function tapAtPoint(name) {
  app.services.pressGuard.reset();
  await app.dispatch(() => fireEvent.press(app.getControl(name), TOUCH_EVENT));
}

beforeEach(async () => {
  app = await renderPhoneApp();
});

test("a second tap on Start does not pause through the dial", async () => {
  await tapAtPoint("Start Routine 1");

  await app.dispatch(() => fireEvent.press(screen.getByTestId("dial"), TOUCH_EVENT));

  expect(screen.queryByText("Paused")).toBeNull();
});

test("a second tap on the last Skip does not leave Complete", async () => {
  await app.tap("Start Routine 1", "Skip", "Skip", "Skip");
  await tapAtPoint("Skip");

  await app.dispatch(() => fireEvent.press(app.getControl("Home"), TOUCH_EVENT));

  expect(screen.getByText("Workout complete")).toBeOnTheScreen();
});

test("a second tap on Settings does not set a volume", async () => {
  await tapAtPoint("Settings");
  const { onLayout, onResponderGrant, onResponderRelease } =
    screen.getByTestId("voiceVol-slider").props;

  await app.dispatch(() => {
    onLayout({ nativeEvent: { layout: { width: 200 } } });
    onResponderGrant(TOUCH_EVENT);
    onResponderRelease(TOUCH_EVENT);
  });

  expect(app.services.userData.getSettings().voiceVol).toBe(80);
});

test("a long press that ends under another screen opens no menu", async () => {
  const { onLongPress } = screen.UNSAFE_getByProps({ "aria-label": "Tabata, 4:00" }).props;
  await app.tap("Settings");
  await app.dispatch(onLongPress);

  await app.tap("Back");

  expect(screen.queryByText("Restore original")).toBeNull();
});
