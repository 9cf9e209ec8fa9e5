import type { LaunchOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Playwright's launch options for the Chromium at CHROMIUM_PATH or on PATH. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  return {
    executablePath,
    args: ["--disable-background-networking", "--disable-component-update"],
  };
}
