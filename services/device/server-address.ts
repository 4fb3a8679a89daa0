/** Empty in the production web build, which calls its own origin. */
export const SERVER_ADDRESS = process.env.EXPO_PUBLIC_API_URL ?? "";
