const aliases = { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" };
const roots = ["scripts", "src", "test"].map((directory) => `<rootDir>/${directory}`);

// Packages whose names start with these prefixes are published as ES modules or with JSX.
const transformIgnorePatterns = [
  "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|flatqueue))",
  "/node_modules/react-native-reanimated/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

/** `*.test.tsx` files use React Native and run once per platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    transformIgnorePatterns,
    testMatch: ["**/*.test.tsx"],
    // Jest shares one snapshot resolver between projects, so the preset's would also rename the core snapshots.
    snapshotResolver: null,
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: {
      ...aliases,
      // The package's default export condition resolves to untransformed ES modules.
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}

/** `*.test.ts` files cover code that has no React Native dependency. */
const coreProject = {
  displayName: "core",
  testEnvironment: "node",
  roots,
  transformIgnorePatterns,
  testMatch: ["**/*.test.ts"],
  moduleNameMapper: aliases,
  // Globals that resolve through the sandbox's proxy are many times slower in numeric loops.
  sandboxInjectedGlobals: ["Math"],
};

module.exports = {
  // With a cold cache, the first render of the app transforms React Native and every screen.
  testTimeout: 180_000,
  // A worker retains about 100 MB for each screen suite that it has run.
  workerIdleMemoryLimit: "1500MB",
  projects: [coreProject, createPlatformProject("ios"), createPlatformProject("android")],
};
