const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/{screens,native}/*.test.{js,jsx}"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/jestSetup.js"],
  moduleNameMapper: {
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  // Screens are tested as they ship, through the React Compiler.
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: {
          name: "metro",
          bundler: "jest",
          platform,
          supportsReactCompiler: true,
        },
      },
    ],
  },
  // The backend's routes run in the same process and need these.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  },
  clearMocks: true,
});

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 60_000,
};
