import {
  createHistory,
  createRoutines,
  LARGEST_ROUTINE,
  MIXED_ROUTINE,
  SAMPLE_ROUTINES,
} from "../../dev/sampleData";

/** The time at launch: a Friday, so that the sample history fills most of the week. */
export const SAMPLE_TIME_MS = Date.parse("2027-01-08T18:00:00Z");

export const SAMPLE_DATA = {
  routines: SAMPLE_ROUTINES,
  history: createHistory(12, SAMPLE_TIME_MS),
  presets: { tabata: { rounds: 10 } },
};

export const MIXED_DATA = { routines: [MIXED_ROUTINE] };

export const LARGEST_DATA = { routines: [LARGEST_ROUTINE, ...createRoutines(100).slice(1)] };
