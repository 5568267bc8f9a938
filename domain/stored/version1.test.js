import storedValues from "../../test/fixtures/storedVersion1.json";
import { decodeRecords } from "./format";

const getText = (name) => JSON.stringify(storedValues[name]);
const encodeVersion1 = (data) => JSON.stringify({ version: 1, data });

test.each(Object.keys(storedValues))("opens its %s without damage", (name) => {
  expect(decodeRecords(name, getText(name)).status).toBe("intact");
});

test("migrates every setting", () => {
  const { records } = decodeRecords("settings", getText("settings"));

  expect(Object.fromEntries(records.map(({ id, value }) => [id, value]))).toEqual(
    storedValues.settings.data,
  );
});

test("migrates a changed preset", () => {
  expect(decodeRecords("presets", getText("presets")).records).toEqual([
    {
      id: "hiit3015",
      workSec: 45,
      restSec: 0,
      rounds: 4,
      recoverySec: 60,
      exerciseIds: ["burpees", "jab", "plank"],
      updatedAt: "2027-01-05T08:00:00.000Z",
    },
  ]);
});

test("keeps only what differed from a preset's defaults", () => {
  const current = { workSec: 20, restSec: 10, rounds: 10, recoverySec: 0, setsPerRound: 1 };
  const text = encodeVersion1({
    tabata: { current, exerciseIds: [], updatedAt: null },
    emom10: { current: { ...current, workSec: 60, restSec: 0 }, exerciseIds: [], updatedAt: null },
  });

  expect(decodeRecords("presets", text).records).toEqual([{ id: "tabata", rounds: 10 }]);
});

test("migrates a routine to one circuit block", () => {
  const { id, name, createdAt, updatedAt, lastUsedAt } = storedValues.routines.data[0];
  const block = {
    values: { workSec: 30, restSec: 10, rounds: 3, recoverySec: 15 },
    items: [{ exerciseId: "plank", workSec: 60 }, { exerciseId: "crunches" }],
  };

  expect(decodeRecords("routines", getText("routines")).records).toEqual([
    { id, name, blocks: [block], createdAt, updatedAt, lastUsedAt },
  ]);
});

test("ends a history entry after its elapsed time", () => {
  expect(decodeRecords("history", getText("history")).records).toEqual([
    { ...storedValues.history.data[0], endedAt: "2027-01-04T08:02:10.000Z" },
  ]);
});

describe("damaged text", () => {
  const routinesText = encodeVersion1(
    Array.from({ length: 10 }, (_, index) => ({
      ...storedValues.routines.data[0],
      id: `id-${index}`,
      name: `Routine ${index + 1}`,
    })),
  );

  test.each([
    ["a missing quote in the last", routinesText.replace('"Routine 10"', '"Routine 10'), 9],
    ["a missing quote in the first", routinesText.replace('"Routine 1"', '"Routine 1'), 9],
    ["an appended byte", `${routinesText}x`, 10],
    ["a damaged header", routinesText.slice(3), 10],
    ["a cut in the third", routinesText.slice(0, routinesText.indexOf('"Routine 3"')), 2],
  ])("of 10 routines with %s keeps the others", (_, text, expectedCount) => {
    const { records, status } = decodeRecords("routines", text);

    expect([records.length, status]).toEqual([expectedCount, "damaged"]);
  });

  test("of the settings keeps those before a cut number", () => {
    const text = getText("settings");

    const { records } = decodeRecords("settings", text.slice(0, text.indexOf("100") + 2));

    expect(records).toEqual([
      { id: "voiceVol", value: 65 },
      { id: "effectsVol", value: 0 },
    ]);
  });

  test("of the presets keeps a whole preset", () => {
    const { records } = decodeRecords("presets", `${getText("presets")}x`);

    expect(records).toMatchObject([{ id: "hiit3015", rounds: 4 }]);
  });
});
