import { screen } from "@testing-library/react-native";
import { SAMPLE_ROUTINES } from "../../dev/sampleData";
import { renderApp } from "./renderApp";

let app;

async function pressOkAgain() {
  await app.advance(200);
  await app.pressOkIn();
  await app.pressOkOut();
}

beforeEach(async () => {
  app = await renderApp({ data: { routines: SAMPLE_ROUTINES } });
});

test("Play twice starts a workout and does not pause it", async () => {
  await app.press("playPause");
  await app.advance(200);
  await app.press("playPause");

  expect(screen.queryByText("Paused")).toBeNull();
});

test("OK twice on Start does not pause the workout", async () => {
  await app.select("Tabata", "Start");

  await pressOkAgain();

  expect(screen.queryByText("Paused")).toBeNull();
});

test("OK twice on Delete leaves the confirmation waiting", async () => {
  await app.focus("Quick Core Circuit");
  await app.pressOk(800);
  await app.select("Delete");

  await pressOkAgain();

  expect(screen.getByText("Delete routine?")).toBeOnTheScreen();
});

test("OK every 200 ms goes through the wizard", async () => {
  await app.select("New routine", "Push-ups", "Done");

  for (let count = 0; count < 6; count += 1) await pressOkAgain();

  expect(app.getFocusedLabel()).toBe("Routine 5, 2:00, 1 exercise");
});

test("a press that arrives after a dialog has opened does not act", async () => {
  const card = app.getControl("EMOM 10");
  await app.pressOk(800);

  await app.dispatch(() => ["onPressIn", "onPressOut"].forEach((name) => card.props[name]({})));

  expect(screen.queryByText("Total time")).toBeNull();
});
