import * as v from "valibot";
import { roundToLimits } from "../values";

/* The schemas of fields that several kinds of record share. */

export const textSchema = v.pipe(v.string(), v.nonEmpty());

export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const countSchema = v.fallback(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0);

/** Accepts any finite number, and rounds it to a step within `limits`. */
export function createLimitedSchema(limits) {
  return v.pipe(
    v.number(),
    v.finite(),
    v.transform((value) => roundToLimits(value, limits)),
  );
}

/** Makes a field optional, and reads an invalid value as absent. */
export function createOptionalSchema(schema) {
  return v.fallback(v.optional(schema), undefined);
}

/** Accepts an array, and keeps the first `maxCount` elements that pass `elementSchema`. */
export function createListSchema(elementSchema, maxCount) {
  return v.pipe(
    v.array(v.fallback(elementSchema, null)),
    v.transform((elements) => elements.filter((element) => element !== null).slice(0, maxCount)),
    v.nonEmpty(),
  );
}
