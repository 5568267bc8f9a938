import en from "../i18n/locales/en.json";
import { findWordIndexes, joinWords, offsetWordIndex } from "./nameWords";

const columns = Object.values(en.builder.words);

test("offers at least 10 words in each column", () => {
  expect(columns.map((words) => words.length >= 10)).toEqual([true, true, true]);
});

test("finds the indexes of every word that it joins", () => {
  const indexTriples = columns[0].map((_, index) => [index, index, index]);

  expect(
    indexTriples.map((indexes) => findWordIndexes(columns, joinWords(columns, indexes))),
  ).toEqual(indexTriples);
});

test("finds the words of a name with a suffix", () => {
  expect(findWordIndexes(columns, "Quick Full Body Circuit 2")).toEqual([0, 1, 0]);
});

test("finds no words in a generated name", () => {
  expect(findWordIndexes(columns, "Routine 3")).toBeNull();
});

test("wraps from the first word to the last", () => {
  expect(offsetWordIndex(["a", "b", "c"], 0, -1)).toBe(2);
});
