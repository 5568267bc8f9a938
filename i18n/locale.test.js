import { EXERCISES } from "../domain/exercises";
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from "../domain/settings";
import en from "./locales/en.json";

test.each(["exercises", "advice"])("has %s for exactly the bundled exercises", (section) => {
  expect(Object.keys(en[section])).toEqual(EXERCISES.map((exercise) => exercise.id));
});

test("names all equipment of the exercises", () => {
  const equipmentIds = EXERCISES.flatMap((exercise) => exercise.equipment);

  expect(Object.keys(en.equipment)).toEqual(expect.arrayContaining(equipmentIds));
});

test.each(Object.keys(DEFAULT_SETTINGS))("has a title and a description for %s", (name) => {
  expect(en.settings[name]).toMatchObject({
    title: expect.any(String),
    description: expect.any(String),
  });
});

test("has a label for every option of a setting", () => {
  const optionKeys = Object.values(SETTING_OPTIONS).flat().map(String);

  expect(Object.keys(en.settings.options)).toEqual(expect.arrayContaining(optionKeys));
});
