import "./preview.css";
import { registerRootComponent } from "expo";
import { App } from "../App";
import { createPreviewServices } from "./createPreviewServices";

// expo-audio's web player ignores the promise of play(); failures reach the app as status events.
const MEDIA_ERROR_NAMES = ["AbortError", "NotAllowedError", "NotSupportedError"];
window.addEventListener("unhandledrejection", (event) => {
  if (MEDIA_ERROR_NAMES.includes(event.reason?.name)) event.preventDefault();
});

const services = createPreviewServices();

// Browser tests and benchmarks observe the services through this handle.
window.roundcallServices = services;

registerRootComponent(() => <App services={services} />);
