const { expo } = require("../app.json");

// Icons and plugins matter only to a native build, which the root project makes.
const { name, slug, version, scheme, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments,
  platforms: [...expo.platforms, "web"],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
};
