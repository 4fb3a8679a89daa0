import type { KeyboardEvent } from "react";

// What react-native-web takes beyond the props that Expo's types already add.
declare module "react-native" {
  interface ViewProps {
    inert?: boolean;
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface TextInputProps {
    lang?: string;
  }
  interface TextStyle {
    fieldSizing?: "content";
  }
}
