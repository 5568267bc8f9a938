import { createAudio } from "./audio/createAudio";
import { createBackgroundExecution } from "./backgroundExecution/createBackgroundExecution";
import { systemClock } from "./clock";
import { createPressGuard } from "./createPressGuard";
import { createRemote } from "./createRemote";
import { createSleepAwareClock } from "./createSleepAwareClock";
import { createUserData } from "./storage/createUserData";
import { createVibration } from "./vibration/createVibration";
import { createWorkoutRunner } from "./workout/createWorkoutRunner";

/**
 * Creates the services that are the same everywhere from a platform's `audioModule`,
 * `remoteModules`, `storage`, `taskHost` and `vibrator`, and returns them with the rest of `platform`.
 */
export function createServices({
  audioModule,
  remoteModules,
  storage,
  taskHost,
  vibrator,
  ...platform
}) {
  const { isTV } = platform;
  const clock = createSleepAwareClock(systemClock);
  const userData = createUserData({ storage, clock });
  const services = {
    ...platform,
    clock,
    audio: createAudio({ audioModule, clock, isTV }),
    backgroundExecution: createBackgroundExecution({ taskHost, clock }),
    pressGuard: createPressGuard(clock),
    remote: createRemote({ ...remoteModules, clock }),
    userData,
    vibration: createVibration({ vibrator, isTV, userData }),
  };
  return { ...services, workoutRunner: createWorkoutRunner(services) };
}
