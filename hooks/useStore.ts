import { useDispatch, useSelector } from "react-redux";

import type { AccountSettings } from "@/domain/records";
import type { AppDispatch, AppState } from "@/store/store";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

/** The account's settings, or before sign-in those that a new account would start with. */
export function useSettings(): AccountSettings {
  return useAppSelector((state) => state.session.user ?? state.preferences);
}
