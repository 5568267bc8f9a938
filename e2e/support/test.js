import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";

export { expect };

/** Adds the `app` driver, and fails a test whose page throws or logs an error. */
export const test = baseTest.extend({
  device: ["tv", { option: true }],
  fontScale: [1, { option: true }],
  allowsPageErrors: [false, { option: true }],

  async app({ page, device, fontScale, allowsPageErrors }, provideFixture) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await provideFixture(new AppDriver(page, { device, fontScale }));
    if (!allowsPageErrors) expect(errors).toEqual([]);
  },
});
