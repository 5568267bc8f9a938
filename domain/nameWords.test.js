import { listWords, NAME_COLUMNS, NO_WORD_INDEXES, offsetWordIndex } from "./nameWords";

test("selects no word at first", () => {
  expect(listWords(NO_WORD_INDEXES)).toEqual([]);
});

test("lists the chosen words and omits a column without one", () => {
  expect(listWords([1, 0, 1])).toEqual(["quick", "circuit"]);
});

test("wraps at both ends of a column", () => {
  const { words } = NAME_COLUMNS[0];

  expect([offsetWordIndex(words, 0, -1), offsetWordIndex(words, words.length - 1, 1)]).toEqual([
    words.length - 1,
    0,
  ]);
});
