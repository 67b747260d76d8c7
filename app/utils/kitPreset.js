const MAX_NAME_LENGTH = 40;

// With the channel in a preset, every kit set up from it would share one.
export function presetValues(settings) {
  const { "radio.channel": channel, ...values } = settings;
  return values;
}

export function presetChanges(preset, settings) {
  return Object.entries(preset.values)
    .filter(([key, value]) => settings[key] !== value)
    .map(([key, value]) => ({ key, from: settings[key], to: value }));
}

export function findPresetNameError(name, presets) {
  const fold = (text) => text.trim().toLowerCase();
  if (!fold(name)) return "Enter a name.";
  if (name.trim().length > MAX_NAME_LENGTH) {
    return `A name takes at most ${MAX_NAME_LENGTH} characters.`;
  }
  const taken = presets.some((preset) => fold(preset.name) === fold(name));
  return taken ? "A preset with this name already exists." : null;
}
