const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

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

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "core",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/__tests__/**/*.test.ts"],
      modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dist"],
      moduleNameMapper,
      transform: { "\\.m?[jt]sx?$": ["@swc/jest", { jsc: { target: "es2022" } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${moduleOnlyPackages.join("|")})/)`],
    },
  ],
};
