import { createAudio } from "./audio/createAudio";
import { systemClock } from "./clock";
import { createPressGuard } from "./createPressGuard";
import { createRemote } from "./createRemote";
import { createUserData } from "./storage/createUserData";
import { createWorkoutRunner } from "./workout/createWorkoutRunner";

/**
 * Creates the services that are the same everywhere from a platform's `audioModule`,
 * `remoteModules` and `storage`, and returns them with the rest of `platform`.
 */
export function createServices({ audioModule, remoteModules, storage, ...platform }) {
  const clock = systemClock;
  const services = {
    ...platform,
    clock,
    audio: createAudio({ audioModule, clock, isTV: platform.isTV }),
    pressGuard: createPressGuard(clock),
    remote: createRemote({ ...remoteModules, clock }),
    userData: createUserData({ storage, clock }),
  };
  return { ...services, workoutRunner: createWorkoutRunner(services) };
}
