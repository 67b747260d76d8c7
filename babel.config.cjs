module.exports = function (api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    env: {
      // Leaves the Paper components that the app never imports out of a release.
      production: { plugins: ["react-native-paper/babel"] },
    },
  };
};
