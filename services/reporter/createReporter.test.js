import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { createMemoryStorage } from "../../test/helpers/createMemoryStorage";
import { createReporter } from "./createReporter";
import { createConfiguredTransport, createHttpTransport } from "./httpTransport";

const APP_INFO = { appVersion: "1.0.0", platform: "android-tv" };
const EVENT = { type: "startup", durationMs: 420 };

let server;
let receivedBodies;
let respond;
let storage;

beforeEach(async () => {
  receivedBodies = [];
  respond = (response) => response.end();
  storage = createMemoryStorage();
  server = http.createServer(async (request, response) => {
    receivedBodies.push(await json(request));
    respond(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function createEnabledReporter(overrides) {
  const sendEvents = createHttpTransport(`http://127.0.0.1:${server.address().port}/reports`);
  const reporter = createReporter({
    sendEvents,
    storage,
    isOnline: async () => true,
    appInfo: APP_INFO,
    ...overrides,
  });
  await reporter.setEnabled(true);
  return reporter;
}

async function reportEvent(reporter) {
  await reporter.enqueue(EVENT);
  await reporter.flush();
}

test("posts the event with the app version and platform, and nothing else", async () => {
  await reportEvent(await createEnabledReporter());

  expect(receivedBodies).toEqual([
    { events: [{ appVersion: "1.0.0", platform: "android-tv", type: "startup", durationMs: 420 }] },
  ]);
});

test("neither queues nor sends while reporting is off", async () => {
  const reporter = await createEnabledReporter();
  await reporter.setEnabled(false);

  await reportEvent(reporter);

  expect([storage.items.size, receivedBodies]).toEqual([0, []]);
});

test("queues nothing without an endpoint", async () => {
  const reporter = await createEnabledReporter({ sendEvents: null });

  await reporter.enqueue(EVENT);

  expect(storage.items.size).toBe(0);
});

test("sends an event that was queued offline after a restart", async () => {
  await reportEvent(await createEnabledReporter({ isOnline: async () => false }));
  expect(receivedBodies).toEqual([]);

  await (await createEnabledReporter()).flush();

  expect(receivedBodies).toHaveLength(1);
});

test("clears the queue when reporting is turned off", async () => {
  const reporter = await createEnabledReporter();
  await reporter.enqueue(EVENT);

  await reporter.setEnabled(false);

  expect(storage.items.size).toBe(0);
});

test("does not finish a flush that was begun before reporting was turned off", async () => {
  const reporter = await createEnabledReporter();
  await reporter.enqueue(EVENT);

  await Promise.all([reporter.flush(), reporter.setEnabled(false)]);

  expect(receivedBodies).toEqual([]);
});

test("keeps the newest 50 events", async () => {
  const reporter = await createEnabledReporter();

  for (let durationMs = 0; durationMs < 60; durationMs += 1) await reporter.enqueue({ durationMs });

  const queue = JSON.parse(storage.items.get("roundcall.reports")).data;
  expect([queue.length, queue[0].durationMs]).toEqual([50, 10]);
});

test.each([
  ["a refusal", (response) => response.writeHead(500).end()],
  ["a closed connection", (response) => response.destroy()],
  ["a timeout", () => {}],
])("drops the events after %s", async (_, respondWithFailure) => {
  respond = respondWithFailure;

  await reportEvent(await createEnabledReporter());

  expect([receivedBodies.length, storage.items.size]).toEqual([1, 0]);
});

test.each([undefined, "", "http://127.0.0.1/reports"])(
  "treats the endpoint %p as not configured",
  (endpointUrl) => {
    expect(createConfiguredTransport(endpointUrl)).toBeNull();
  },
);
