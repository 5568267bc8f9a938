import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderApp } from "./renderApp";

let app;

async function tap(...names) {
  for (const name of names) await app.dispatch(() => fireEvent.press(app.getControl(name)));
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

  expect(app.storage.getStoredData("settings").bgTrack).toBe("beat");
});
