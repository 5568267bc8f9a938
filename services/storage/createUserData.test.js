import { createRoutine } from "../../dev/sampleData";
import storedValues from "../../test/fixtures/storedVersion1.json";
import { createMemoryStorage } from "../../test/helpers/createMemoryStorage";
import { systemClock } from "../clock";
import { createUserData } from "./createUserData";
import { encodeEnvelope } from "./envelope";

const ROUTINES_KEY = "roundcall.routines";
const [firstRoutine, secondRoutine] = [createRoutine(0), createRoutine(1)];
const storedText = encodeEnvelope([firstRoutine, secondRoutine]);

async function loadUserData(storage) {
  const userData = createUserData({ storage, clock: systemClock });
  await userData.synchronize();
  return userData;
}

async function addRoutine(userData, routine) {
  userData.routines.update((routines) => [...routines, routine]);
  await jest.advanceTimersByTimeAsync(0);
}

function getBackupTexts(storage) {
  return [...storage.items].filter(([key]) => key.includes(".backup.")).map(([, text]) => text);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("writes nothing on a fresh install", async () => {
  const storage = createMemoryStorage();

  await loadUserData(storage);

  expect([...storage.items]).toEqual([]);
});

test("stores a change under its own key, with a version", async () => {
  const storage = createMemoryStorage();

  await addRoutine(await loadUserData(storage), firstRoutine);

  expect([...storage.items]).toEqual([
    [ROUTINES_KEY, JSON.stringify({ version: 1, data: [firstRoutine] })],
  ]);
});

test("starts a write only after the previous one has finished", async () => {
  const storage = createMemoryStorage();
  const userData = await loadUserData(storage);
  storage.setItem = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));

  await addRoutine(userData, firstRoutine);
  await addRoutine(userData, secondRoutine);
  await jest.advanceTimersByTimeAsync(99);

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test("opens every value of format version 1 whole", async () => {
  const items = Object.entries(storedValues).map(([name, value]) => [
    `roundcall.${name}`,
    JSON.stringify(value),
  ]);

  const userData = await loadUserData(createMemoryStorage(Object.fromEntries(items)));

  expect(userData.readProblems.getValue()).toEqual({});
  for (const [name, { data }] of Object.entries(storedValues)) {
    expect(userData[name].getValue()).toMatchObject(data);
  }
});

describe("after a failed write", () => {
  let storage;
  let userData;

  beforeEach(async () => {
    storage = createMemoryStorage();
    userData = await loadUserData(storage);
    storage.isFailingWrites = true;
    await addRoutine(userData, firstRoutine);
  });

  test("keeps the change in memory and reports the error", () => {
    expect([userData.routines.getValue(), userData.hasSaveError.getValue()]).toEqual([
      [firstRoutine],
      true,
    ]);
  });

  test("retries by itself", async () => {
    storage.isFailingWrites = false;

    await jest.advanceTimersByTimeAsync(5000);

    expect([storage.getStoredData("routines"), userData.hasSaveError.getValue()]).toEqual([
      [firstRoutine],
      false,
    ]);
  });

  test("emits saveError for a further change but not for automatic retries", async () => {
    const onSaveError = jest.fn();
    userData.events.on("saveError", onSaveError);

    await jest.advanceTimersByTimeAsync(20_000);
    await addRoutine(userData, secondRoutine);

    expect(onSaveError).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ["truncated JSON", storedText.slice(0, storedText.indexOf('"Routine 2"')), [firstRoutine]],
  ["text that is not JSON", "\u0000}{", []],
  ["an empty string", "", []],
  ["data of the wrong type", encodeEnvelope("routines"), []],
  ["an object in place of the list", encodeEnvelope({ first: firstRoutine }), []],
  ["an invalid record", encodeEnvelope([{ id: 4 }, secondRoutine]), [secondRoutine]],
  [
    "a value out of range",
    storedText.replace('"rounds":3', '"rounds":0'),
    [createRoutine(0, { rounds: 1 }), secondRoutine],
  ],
  [
    "an unknown version",
    storedText.replace('"version":1', '"version":2'),
    [firstRoutine, secondRoutine],
  ],
])("with %s", (_, damagedText, expectedRoutines) => {
  const createDamagedStorage = () => createMemoryStorage({ [ROUTINES_KEY]: damagedText });

  test("keeps what is valid", async () => {
    expect((await loadUserData(createDamagedStorage())).routines.getValue()).toEqual(
      expectedRoutines,
    );
  });

  test("reports the damage on the first start only", async () => {
    const storage = createDamagedStorage();

    const starts = [await loadUserData(storage), await loadUserData(storage)];

    expect(starts.map((userData) => userData.readProblems.getValue())).toEqual([
      { routines: "damaged" },
      {},
    ]);
  });

  test("keeps a copy of the original text", async () => {
    const storage = createDamagedStorage();

    await loadUserData(storage);

    expect(getBackupTexts(storage)).toEqual([damagedText]);
  });
});

test("does not overwrite damaged text while its copy cannot be written", async () => {
  const storage = createMemoryStorage({ [ROUTINES_KEY]: "{" });
  const { setItem } = storage;
  storage.setItem = (key, text) =>
    key.includes(".backup.") ? Promise.reject(new Error("full")) : setItem(key, text);

  await addRoutine(await loadUserData(storage), firstRoutine);

  expect(storage.items.get(ROUTINES_KEY)).toBe("{");
});

describe("after a failed read", () => {
  let storage;
  let userData;

  beforeEach(async () => {
    storage = createMemoryStorage({ [ROUTINES_KEY]: encodeEnvelope([firstRoutine]) });
    storage.isFailingReads = true;
    userData = await loadUserData(storage);
  });

  test("reports the value as unreadable", () => {
    expect(userData.readProblems.getValue().routines).toBe("unreadable");
  });

  test("does not overwrite the stored value", async () => {
    await addRoutine(userData, secondRoutine);

    expect(storage.getStoredData("routines")).toEqual([firstRoutine]);
  });

  test("applies changes to the stored value once it can be read", async () => {
    await addRoutine(userData, secondRoutine);
    storage.isFailingReads = false;

    await jest.advanceTimersByTimeAsync(5000);

    expect(storage.getStoredData("routines")).toEqual([firstRoutine, secondRoutine]);
  });
});
