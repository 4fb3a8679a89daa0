import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";

/** Reports the connection's state now and at each change, for the life of the app. */
export function watchNetwork(listener: (isOnline: boolean) => void): void {
  // Left alone, NetInfo would ask a Google address whether the internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));

  // In Chromium, NetInfo hears only of changes in connection quality.
  if (Platform.OS === "web") {
    for (const event of ["online", "offline"]) {
      window.addEventListener(event, () => void NetInfo.refresh());
    }
  }
}
