export const AXES = ["focus", "iris", "zoom"];

export const AXIS_UNITS = { focus: ["ft", "m"], iris: ["fstop"], zoom: ["mm"] };

// A motor's travel between its end stops runs from 0 to this.
export const MAX_POSITION = 65535;
