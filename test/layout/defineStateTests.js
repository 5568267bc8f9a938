import { openState, STATES } from "../states";
import { DEVICES } from "./devices";
import { findFaults } from "./findFaults";
import { NativeDriver } from "./NativeDriver";
import { setDevice, settleLayout } from "./nativeLayout";

const DEVICE_CLASSES = {
  TVs: DEVICES.filter(({ isTV }) => isTV),
  "phones and tablets": DEVICES.filter(({ isTV }) => !isTV),
};

// StrictMode reports that react-native-gesture-handler's GestureDetector calls findNodeHandle.
const isGestureDetectorNotice = ([, apiName, , componentName]) =>
  apiName === "findNodeHandle" && componentName === "Wrap";

/** Opens the state once, and returns a description of each fault that it has on one of `devices`. */
async function findStateFaults(stateName, devices) {
  await openState(new NativeDriver(devices[0]), stateName);
  const descriptions = [];
  for (const device of devices) {
    await setDevice(device);
    for (const { element, message, path } of findFaults(await settleLayout(), device)) {
      descriptions.push(`${stateName} on ${device.name}: ${element} ${message}. Path: ${path}`);
    }
  }
  return descriptions;
}

/** Defines the tests of every `shardCount`th state. Jest gives a worker whole files, hence shards. */
export function defineStateTests({ shardIndex, shardCount }) {
  const stateNames = Object.keys(STATES).filter((_, index) => index % shardCount === shardIndex);

  describe.each(stateNames)("%s", (stateName) => {
    // A render error shows the error screen, whose layout would pass in place of the state's.
    let logError;
    beforeEach(() => {
      logError = jest.spyOn(console, "error").mockImplementation(() => {});
    });
    afterEach(() => logError.mockRestore());

    test.each(Object.keys(DEVICE_CLASSES))("has no layout fault on %s", async (deviceClass) => {
      const faults = await findStateFaults(stateName, DEVICE_CLASSES[deviceClass]);

      const errors = logError.mock.calls.filter((call) => !isGestureDetectorNotice(call));
      if (!STATES[stateName].logsErrors) expect(errors).toEqual([]);
      expect(faults).toEqual([]);
    });
  });
}
