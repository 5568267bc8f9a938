import { EXERCISES } from "../domain/exercises";
import en from "./locales/en.json";

test("has form advice for exactly the bundled exercises", () => {
  expect(Object.keys(en.advice)).toEqual(EXERCISES.map((exercise) => exercise.id));
});
