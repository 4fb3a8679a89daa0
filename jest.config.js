const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };
const modulePathIgnorePatterns = ["<rootDir>/.cache", "<rootDir>/dist"];

// Packages that ship ES modules only, which jest 29 cannot load untransformed.
const moduleOnlyPackages = [
  "@exodus/bytes",
  "@fastify/static",
  "@reduxjs",
  "content-disposition",
  "cookie",
  "dom(elementtype|handler|utils|-serializer)",
  "entities",
  "htmlparser2",
  "immer",
  "jose",
  "oauth4webapi",
  "oidc-provider",
  "openid-client",
  "react-redux",
];

const reactNativePackages = ["@?(expo|react-native)[^/]*", "standard-navigation"];

const allBut = (packages) => `/node_modules/(?!(${packages.join("|")})/)`;

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "core",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/__tests__/**/*.test.ts"],
      modulePathIgnorePatterns,
      moduleNameMapper,
      transform: { "\\.m?[jt]sx?$": ["@swc/jest", { jsc: { target: "es2022" } }] },
      transformIgnorePatterns: [allBut(moduleOnlyPackages)],
    },
    ...["ios", "android"].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ["<rootDir>/test/phone/*.test.tsx"],
      modulePathIgnorePatterns,
      moduleNameMapper,
      resolver: "react-native-worklets/jest/resolver.js",
      setupFiles: [
        "react-native-gesture-handler/jestSetup.js",
        "<rootDir>/test/phone/native-modules.ts",
      ],
      transform: {
        "\\.[jt]sx?$": [
          "babel-jest",
          { presets: ["babel-preset-expo"], caller: { name: "metro", platform } },
        ],
      },
      transformIgnorePatterns: [allBut([...moduleOnlyPackages, ...reactNativePackages])],
    })),
  ],
};
