// What a phone's native modules would answer, where jest-expo's own mocks answer nothing.

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
);

jest.mock("@react-native-community/netinfo", () => ({
  configure: () => {},
  addEventListener: (listener: (state: object) => void) => listener({ isConnected: false }),
}));

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

jest.mock("expo-sqlite", () => ({
  async openDatabaseAsync() {
    const { connect, createDisk } = jest.requireActual("@/test/helpers/notebook");
    return connect(await createDisk());
  },
}));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path: string) => `gleanleaf://${path}`,
  addEventListener: () => ({ remove: () => {} }),
}));
