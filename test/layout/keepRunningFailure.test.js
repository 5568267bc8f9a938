import { renderPhoneApp } from "../helpers/renderPhoneApp";
import { DEVICES } from "./devices";
import { findFaults } from "./findFaults";
import { setDevice, settleLayout } from "./nativeLayout";

// Only an Android phone's service can fail, so test/states/, which also runs in the preview, lacks these.

const PHONES = DEVICES.filter(({ isTV }) => !isTV);

async function startWithFailedService() {
  await setDevice(PHONES[0]);
  const app = await renderPhoneApp({ settings: { keepRunning: true } });
  app.phone.service.failure = "reject";
  await app.startRoutine();
  return app;
}

async function findPhoneFaults() {
  const descriptions = [];
  for (const device of PHONES) {
    await setDevice(device);
    for (const { element, message } of findFaults(await settleLayout(), device)) {
      descriptions.push(`${device.name}: ${element} ${message}`);
    }
  }
  return descriptions;
}

test("the toast of a failed service has no layout fault", async () => {
  await startWithFailedService();

  expect(await findPhoneFaults()).toEqual([]);
});

test("Resume? after a failed service has no layout fault", async () => {
  const app = await startWithFailedService();

  await app.phone.leaveApp();
  await app.phone.returnToApp();

  expect(await findPhoneFaults()).toEqual([]);
});
