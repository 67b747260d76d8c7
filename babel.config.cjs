module.exports = {
  presets: ["babel-preset-expo"],
  // Leaves out the Paper components that the app never imports.
  plugins: ["react-native-paper/babel"],
};
