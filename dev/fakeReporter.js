import AsyncStorage from "@react-native-async-storage/async-storage";
import { createReporter } from "../services/reporter/createReporter";

/** The production reporter, with the array `sentEvents` in place of an endpoint. */
export function createFakeReporter({ hasEndpoint }) {
  const sentEvents = [];
  const reporter = createReporter({
    sendEvents: hasEndpoint ? async (events) => sentEvents.push(...events) : null,
    storage: AsyncStorage,
    isOnline: async () => navigator.onLine,
    appInfo: {},
  });
  return { ...reporter, sentEvents };
}
