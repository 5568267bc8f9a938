import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";

export { expect };

/** Adds the `app` driver, and fails a test whose page throws or logs an error. */
export const test = baseTest.extend({
  device: ["tv", { option: true }],
  allowsPageErrors: [false, { option: true }],

  async app({ page, device, allowsPageErrors }, provideFixture) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await provideFixture(new AppDriver(page, device));
    if (!allowsPageErrors) expect(errors).toEqual([]);
  },
});
