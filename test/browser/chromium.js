import { chromium } from "playwright-core";
import which from "which";

export async function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? (await which("chromium", { nothrow: true }));
  if (!executablePath) {
    throw new Error("Put chromium on PATH, or set CHROMIUM_PATH.");
  }
  return chromium.launch({ executablePath });
}
