import { startPreview } from "../test/browser/preview.js";

const HIDE_SIMULATOR = '[aria-label="Open simulator"] { display: none }';
const ANIMATION_MS = 500;

const preview = await startPreview();
const user = await preview.open({ viewport: { width: 390, height: 800 } });
const { page } = user;
const pictures = [];

async function take() {
  await page.waitForTimeout(ANIMATION_MS);
  const picture = await page.screenshot({ style: HIDE_SIMULATOR });
  pictures.push(
    `<img src="data:image/png;base64,${picture.toString("base64")}">`,
  );
}

await user.inSimulator(() => user.press("Load sample lenses"));
await user.press(/^A Cam/);
await user.press("REC, Stopped");
await user.sees("Recording");
await take();

await user.press(/^Device Settings/);
await take();

await user.press("Back");
await user.press(/^Motor Control/);
await user.press("Lens, None");
await user.choose(/^Angénieux/);
await user.dragUp("Focus", 90);
await user.dragUp("Iris", 90);
await take();

await user.openTab("Lens Maps");
await user.press(/^Cooke S4\/i 50mm, focus/);
await user.press("Use Optical Curve");
await take();

await user.openTab("Depth of Field");
await take();

await page.setContent(`
  <style>
    body { display: flex; gap: 16px; width: max-content; margin: 0; padding: 16px; background: #2b2b2b }
    img { border-radius: 24px }
  </style>
  <body>${pictures.join("")}</body>`);
await page.screenshot({ path: "docs/screens.png", fullPage: true });
await preview.close();
