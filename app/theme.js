import { DarkTheme } from "@react-navigation/native";
import { MD3DarkTheme } from "react-native-paper";

export const colors = {
  page: "#000000",
  card: "#111111",
  pressed: "#1a1a1a",
  input: "#222222",
  border: "#252525",
  outline: "#4a4a4a",
  accent: "#ffaa00",
  accentTint: "rgba(255, 170, 0, 0.1)",
  accentFaint: "rgba(255, 170, 0, 0.2)",
  accentLine: "rgba(255, 170, 0, 0.45)",
  onAccent: "#171000",
  text: "#f4f4f4",
  muted: "#9b9b9b",
  recording: "#ff3b30",
  recordingTint: "rgba(255, 59, 48, 0.14)",
  recordingLine: "rgba(255, 59, 48, 0.55)",
  error: "#ff8585",
  connected: "#4cd964",
  backdrop: "rgba(0, 0, 0, 0.7)",
  clear: "transparent",
};

const tabular = { fontVariant: ["tabular-nums"] };

export const type = {
  header: { color: colors.text, fontSize: 18, fontWeight: "700" },
  row: { color: colors.text, fontSize: 15, fontWeight: "600" },
  value: { color: colors.muted, fontSize: 15, ...tabular },
  body: { color: colors.muted, fontSize: 14, lineHeight: 20 },
  note: { color: colors.muted, fontSize: 12, lineHeight: 17 },
  input: { color: colors.text, fontSize: 16 },
  section: {
    color: colors.muted,
    fontSize: 12,
    fontWeight: "700",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  reading: { color: colors.text, fontSize: 23, fontWeight: "500", ...tabular },
  tick: {
    color: colors.muted,
    fontSize: 11,
    fontWeight: "600",
    lineHeight: 14,
  },
};

export const radii = { input: 10, button: 12, card: 14, strip: 18, dialog: 24 };

export const sizes = {
  row: 58,
  iconRow: 68,
  button: 48,
  touch: 44,
  margin: 18,
  inset: 14,
  gap: 10,
  // From this window width on, screens use two columns.
  wide: 720,
};

// Text that has no room to wrap, such as a title or a dial's reading, grows
// this far with the system's text size. All other text grows without limit.
export const TIGHT_TEXT_SCALE = 1.35;

export const card = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderRadius: radii.card,
  borderWidth: 1,
  overflow: "hidden",
};

export const centred = { alignItems: "center", justifyContent: "center" };

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    surface: colors.card,
    surfaceVariant: colors.input,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    inverseSurface: colors.input,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.border,
    notification: colors.recording,
  },
};
