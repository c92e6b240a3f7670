// These packages ship untranspiled ES modules or Flow.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@tamagui",
  "lucide-react-native",
  "@shopify",
  "victory",
  "d3-",
  "internmap",
  "csv-stringify",
];

module.exports = {
  maxWorkers: 2,
  // With a cold cache, the first tests transform every module that their screens require.
  testTimeout: 300_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFilesAfterEnv: ["./test/setup-native-modules.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transform: {
      "\\.(mjs|[jt]sx?)$": [
        "babel-jest",
        {
          caller: { name: "metro", bundler: "metro", platform },
          // Jest runs CommonJS, where `import()` is unavailable.
          plugins: ["@babel/plugin-transform-dynamic-import"],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  })),
};
