import { router, type Href } from "expo-router";

/** `noteId` is the note that the test was started from. It is in the address to outlast a reload. */
export function testRoute(id: string, noteId?: string): Href {
  return { pathname: "/practice/[id]", params: { id, ...(noteId && { noteId }) } };
}

/** Returns to where the test was started. */
export function leaveTest(noteId?: string): void {
  router.dismissTo(noteId ? { pathname: "/note/[id]", params: { id: noteId } } : "/test");
}
