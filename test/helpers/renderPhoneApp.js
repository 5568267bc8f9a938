import { fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createBlock, createRoutine } from "../../dev/sampleData";
import { renderApp } from "../app/renderApp";

// Get-ready until 10 s, work until 40 s, rest until 50 s, work until 80 s.
const SHORT_BLOCK = createBlock(["squats"], { workSec: 30, restSec: 10, rounds: 2 });

/** Renders the app on a phone with one routine of `block`, and adds touch input to `renderApp`. */
export async function renderPhoneApp({ settings = {}, block = SHORT_BLOCK } = {}) {
  jest.spyOn(Platform, "isTV", "get").mockReturnValue(false);
  const app = await renderApp({
    data: { settings, routines: [createRoutine(0, { blocks: [block] })] },
  });

  async function tap(...names) {
    for (const name of names) {
      app.services.pressGuard.reset();
      await app.dispatch(() => fireEvent.press(app.getControl(name)));
    }
  }

  return {
    ...app,
    tap,
    getSnapshot: () => app.services.workoutRunner.getWorkout().session.getSnapshot(),

    /** Presses `optionLabel`, "Off" or "On", in the Settings row `title`. */
    async selectOption(title, optionLabel) {
      const row = screen.getByLabelText(title);
      app.services.pressGuard.reset();
      await app.dispatch(() => fireEvent.press(within(row).getByText(optionLabel)));
    },

    async startRoutine() {
      await tap("More options for Routine 1", "Start");
      await app.advance(200);
    },
  };
}
