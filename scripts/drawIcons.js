import { launchChromium } from "../test/browser/chromium.js";

// A lens barrel seen from the front: its ring, its marks and the witness line.
function barrel() {
  const ticks = Array.from({ length: 23 }, (_, index) => {
    const step = index + 1;
    const [inner, colour] = step % 3 === 0 ? [72, "#f4f4f4"] : [84, "#9b9b9b"];
    return `<path d="M0 -96V-${inner}" stroke="${colour}" stroke-width="5" transform="rotate(${step * 15})"/>`;
  });
  return `<g fill="none" stroke-linecap="round">
    ${ticks.join("")}
    <circle r="50" stroke="#ffaa00" stroke-width="13"/>
    <path d="M-27 -7A28 28 0 0 1 -7 -27" stroke="#ffaa00" stroke-width="6"/>
    <path d="M0 -102V-70" stroke="#ff3b30" stroke-width="9"/>
  </g>`;
}

// `reach` is half the picture's width, in the units of the drawing. Android
// crops an adaptive icon to its middle, so that one has the widest margin.
const PICTURES = [
  { file: "icon.png", reach: 134, opaque: true },
  { file: "adaptive-icon.png", reach: 190 },
  { file: "splash.png", reach: 112 },
];

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { file, reach, opaque } of PICTURES) {
  await page.setContent(`
    <body style="margin: 0; background: ${opaque ? "#000" : "none"}">
      <svg style="display: block" viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}">${barrel()}</svg>
    </body>`);
  await page.screenshot({ path: `assets/${file}`, omitBackground: !opaque });
}
await browser.close();
