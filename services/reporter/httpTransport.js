import axios from "axios";

const REQUEST_TIMEOUT_MS = 3000;

export function createHttpTransport(endpointUrl) {
  return (events) => axios.post(endpointUrl, { events }, { timeout: REQUEST_TIMEOUT_MS });
}

/** Returns the transport for the configured `endpointUrl`, or null unless it is an HTTPS URL. */
export function createConfiguredTransport(endpointUrl) {
  return endpointUrl?.startsWith("https://") ? createHttpTransport(endpointUrl) : null;
}
