import * as fc from "fast-check";
import { createHistory, createRoutine, createRoutines } from "../../dev/sampleData";
import { blocksArbitrary } from "../../test/helpers/arbitraries";
import { decodeRecords, encodeRecords } from "./format";

const routines = createRoutines(10);
const text = encodeRecords(routines);
const decode = (name, records) => decodeRecords(name, encodeRecords(records));

test("writes a header line and one line per record", () => {
  expect(encodeRecords([{ id: "a" }, { id: "b" }])).toBe('{"version":2}\n{"id":"a"}\n{"id":"b"}\n');
});

test("reads back any routine unchanged", () => {
  const property = fc.property(blocksArbitrary, (blocks) => {
    const records = [createRoutine(0, { blocks })];

    expect(decode("routines", records)).toEqual({ records, status: "intact" });
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each([
  ["a missing quote in the last record", text.replace('"Routine 10"', '"Routine 10'), 9],
  ["an appended byte", `${text}x`, 10],
  ["a damaged header", text.replace("version", "versi"), 10],
  ["a cut in the third record", text.slice(0, text.indexOf('"Routine 3"')), 2],
  ["no content", "", 0],
])("keeps the other routines of text with %s", (_, damagedText, expectedCount) => {
  expect(decodeRecords("routines", damagedText)).toEqual({
    records: routines.slice(0, expectedCount),
    status: "damaged",
  });
});

test("does not read a cut number as a value", () => {
  const cutText = encodeRecords([{ id: "voiceVol", value: 100 }]).replace("0}\n", "");

  expect(decodeRecords("settings", cutText).records).toEqual([]);
});

test.each(['{"version":3}\n{"id":"a"}\n', '{"version":12,"data":[]}'])(
  "reports %j as newer",
  (newerText) => {
    expect(decodeRecords("routines", newerText).status).toBe("newer");
  },
);

test("drops only the settings that are invalid", () => {
  const records = [
    { id: "voiceVol", value: "loud" },
    { id: "bgTrack", value: "beat" },
    { id: "getReadySec", value: 7 },
  ];

  expect(decode("settings", records).records).toEqual([{ id: "bgTrack", value: "beat" }]);
});

test("clamps and rounds preset values", () => {
  const { records } = decode("presets", [{ id: "tabata", workSec: 9000, restSec: 12, rounds: -4 }]);

  expect(records).toEqual([{ id: "tabata", workSec: 600, restSec: 10, rounds: 1 }]);
});

test("does not call a preset value that equals its default damaged", () => {
  expect(decode("presets", [{ id: "tabata", rounds: 8 }]).status).toBe("intact");
});

test("keeps one valid routine among invalid and repeated records", () => {
  const [routine] = routines;
  const records = [null, 7, { ...routine, id: "nameless", name: 3 }, routine, routine];

  expect(decode("routines", records).records).toEqual([routine]);
});

test("drops unknown exercise ids from a routine", () => {
  const routine = createRoutine(0, { exerciseIds: ["unknown", "plank"] });

  expect(decode("routines", [routine]).records).toEqual([
    createRoutine(0, { exerciseIds: ["plank"] }),
  ]);
});

test("drops a history entry without a date", () => {
  const [first, second] = createHistory(2, Date.now());

  expect(decode("history", [{ ...first, startedAt: "soon" }, second]).records).toEqual([second]);
});

describe.each([
  ["routines", routines],
  ["history", createHistory(10, Date.parse("2027-01-08T18:00:00Z"))],
  [
    "presets",
    [
      { id: "tabata", rounds: 10 },
      { id: "hiit3015", exerciseIds: ["jab"] },
    ],
  ],
  [
    "settings",
    [
      { id: "voiceVol", value: 65 },
      { id: "bgTrack", value: "gym" },
    ],
  ],
])("mutated %s", (name, records) => {
  const indexArbitrary = fc.nat({ max: records.length - 1 });

  test("keep every record but the one whose line was changed", () => {
    const insertions = fc.string({ maxLength: 3 });
    const property = fc.property(
      indexArbitrary,
      fc.nat(),
      fc.nat({ max: 20 }),
      insertions,
      (index, offset, removedCount, insertion) => {
        const lines = encodeRecords(records).split("\n");
        const characters = [...lines[index + 1]];
        characters.splice(offset % characters.length, removedCount, insertion);
        lines[index + 1] = characters.join("");

        expect(decodeRecords(name, lines.join("\n")).records).toEqual(
          expect.arrayContaining(records.toSpliced(index, 1)),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test("are intact once stored again, whatever value a field had", () => {
    const property = fc.property(indexArbitrary, fc.nat(), fc.jsonValue(), (index, key, value) => {
      const fields = Object.keys(records[index]);
      const mutatedRecord = { ...records[index], [fields[key % fields.length]]: value };
      const validRecords = decode(name, records.with(index, mutatedRecord)).records;

      expect(decode(name, validRecords)).toEqual({ records: validRecords, status: "intact" });
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
