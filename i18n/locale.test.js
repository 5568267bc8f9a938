import { EXERCISES } from "../domain/exercises";
import en from "./locales/en.json";

test.each(["exercises", "advice"])("has %s for exactly the bundled exercises", (section) => {
  expect(Object.keys(en[section])).toEqual(EXERCISES.map((exercise) => exercise.id));
});
