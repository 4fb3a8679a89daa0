import { createContext, use } from "react";

/** The ground that a control stands on. */
export const SurfaceContext = createContext<"page" | "card">("page");

/** The colour that sets a field or a plain button off from its ground. */
export function useRaisedColor(): "page" | "card" {
  return use(SurfaceContext) === "page" ? "card" : "page";
}
