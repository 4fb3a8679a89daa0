import { readdirSync } from "node:fs";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";
import { BackHandler } from "react-native";

import { createFolder } from "@/database/folders";
import { createScan } from "@/database/scans";
import { startTest } from "@/database/test-sessions";
import { DEFAULT_ACCOUNT_SETTINGS } from "@/domain/account";
import { openAccount } from "@/store/account";
import { store } from "@/store/store";
import { workspace } from "@/store/workspace";
import { seedNote } from "@/test/helpers/notebook";

const PATIENCE = { timeout: 20_000 };
const user = {
  ...DEFAULT_ACCOUNT_SETTINGS,
  id: "account",
  email: "learner@example.com",
  createdAt: "2027-01-01T09:00:00.000Z",
};

const routeFiles = readdirSync("app", { recursive: true, encoding: "utf8" }).filter((file) =>
  file.endsWith(".tsx")
);

/** What Metro's `require.context` gives the router. */
const appFolder = Object.assign((file: string) => jest.requireActual(`@/app/${file}`), {
  id: "app",
  keys: () => routeFiles.map((file) => `./${file}`),
  resolve: (file: string) => file,
});

async function press(name: string | RegExp) {
  const target = await screen.findByRole("button", { name }, PATIENCE);
  await act(async () => fireEvent.press(target));
}

/** Each signed-in route, with the address to open it at and a text that only it shows. */
async function fillNotebook(): Promise<Record<string, [address: string, text: string]>> {
  const { notebook } = workspace();
  const folder = await notebook.write((transaction) => createFolder(transaction, "Verbs"));
  const note = await seedNote(notebook, [{ term: "骨", meaning: "bone" }], { lang: "ja" });
  const word = await note.word("骨");
  const testId = await notebook.write(async (transaction) => {
    await createScan(transaction, { id: "page", noteId: null, lang: "auto" });
    return startTest(transaction, {
      noteIds: [note.id],
      direction: "termToMeaning",
      source: "all",
      length: 5,
    });
  });
  return {
    "(tabs)/index": ["/", "New folder"],
    "(tabs)/test": ["/test", "All notes"],
    "(tabs)/settings": ["/settings", "Meaning language"],
    "folder/[id]": [`/folder/${folder.id}`, "This folder is empty"],
    "practice/setup": [`/practice/setup?noteId=${note.id}`, "New test"],
    "practice/[id]": [`/practice/${testId}`, "Knew it"],
    "scan/index": ["/scan", "Gallery"],
    "scan/[id]": ["/scan/page", "Will recognise when online"],
    deleted: ["/deleted", "Nothing deleted lately"],
    import: ["/import", "Choose a file"],
    privacy: ["/privacy", "Privacy"],
    credits: ["/credits", "CC-CEDICT"],
    "note/[id]": [`/note/${note.id}`, "Add words"],
    "word/[id]": [`/word/${word.id}`, "Where you met it"],
  };
}

afterAll(() => workspace().stop());

// One walk through one running app, since its store lives as long as the test file does.
it("draws every route with the phone's own components", async () => {
  const listenForBack = jest.spyOn(BackHandler, "addEventListener");
  render(<ExpoRoot context={appFolder} location="/" />);
  await press("Skip");
  expect(await screen.findByText("Get a code", {}, PATIENCE)).toBeVisible();

  await act(() => store.dispatch(openAccount(user.id, { token: "token", user })));
  const routes = await act(fillNotebook);
  const walked = [
    ...Object.keys(routes),
    "tutorial",
    "sign-in",
    "+not-found",
    "_layout",
    "(tabs)/_layout",
  ];
  expect(walked.map((route) => `${route}.tsx`).sort()).toEqual(routeFiles.toSorted());

  for (const [address, text] of Object.values(routes)) {
    await act(async () => router.navigate(address));
    expect(await screen.findByText(text, {}, PATIENCE)).toBeVisible();
  }

  const japaneseFont =
    process.env.EXPO_OS === "ios" ? "Hiragino Mincho ProN" : "NotoSerifJP_500Medium";
  expect(screen.getByText("骨")).toHaveStyle({ fontFamily: japaneseFont });

  await press("Word options");
  expect(screen.getByText("Delete word")).toBeOnTheScreen();
  const pressBack = listenForBack.mock.lastCall?.[1] as () => boolean;
  await act(async () => expect(pressBack()).toBe(true));
  expect(screen.queryByText("Delete word")).toBeNull();

  await act(async () => router.navigate("/nowhere"));
  expect(await screen.findByText("There is no such page", {}, PATIENCE)).toBeVisible();
}, 600_000);
