import { colors } from "../../app/theme.js";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...names) {
  const both = names.map((name) => luminance(colors[name]) + 0.05);
  return Math.max(...both) / Math.min(...both);
}

// `input` is the lightest of the dark grounds.
test.each([
  ["text", "input"],
  ["muted", "input"],
  ["accent", "input"],
  ["error", "input"],
  ["connected", "input"],
  ["onAccent", "accent"],
  ["page", "recording"],
])("%s on %s meets WCAG AA", (text, ground) => {
  expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
});
