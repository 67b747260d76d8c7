import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { createStandIn } from "../../dev/backend/standIn.js";
import { STAND_IN_URL } from "../../dev/standInAddress.js";
import { launchChromium } from "./chromium.js";
import { createUser } from "./user.js";

const PHONE = { width: 390, height: 844 };

// Serves the output of `npm run build:preview`. Each `open` is a new phone.
export async function startPreview() {
  const site = createServer(sirv("dev/dist", { single: true }));
  await once(site.listen(0, "127.0.0.1"), "listening");
  const backend = createStandIn();
  const browser = await launchChromium();

  // The stand-in is reached in-process, so a running `npm run dev` is no bother.
  async function answer(route, request) {
    const reply = await backend.inject({
      url: request.url(),
      method: request.method(),
      headers: request.headers(),
      body: request.postData() ?? undefined,
    });
    await route.fulfill({
      status: reply.statusCode,
      contentType: reply.headers["content-type"],
      body: reply.body,
    });
  }

  async function open(options) {
    const context = await browser.newContext({ viewport: PHONE, ...options });
    await context.route(`${STAND_IN_URL}/**`, answer);
    const page = await context.newPage();
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (line) => {
      if (line.type() === "error") errors.push(line.text());
    });
    await page.goto(`http://127.0.0.1:${site.address().port}`);
    return { ...createUser(page), page, errors };
  }

  async function close() {
    await browser.close();
    site.close();
  }

  return { open, close };
}
