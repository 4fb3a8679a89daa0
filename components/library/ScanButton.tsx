import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FLOATING_SHADOW, SPACE } from "@/constants/layout";

import { useTabBarHeight } from "../navigation/tabs";
import { Button } from "../ui/Button";

const HEIGHT = 56;
export const SCAN_BUTTON_CLEARANCE = HEIGHT + SPACE.large;

export function ScanButton() {
  const { t } = useTranslation();
  const bottom = useTabBarHeight() + SPACE.large;
  return (
    <Button
      icon="camera"
      label={t("library.scan")}
      onPress={() => router.navigate("/scan")}
      style={[styles.button, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACE.large,
    minHeight: HEIGHT,
    paddingHorizontal: SPACE.wide,
    boxShadow: FLOATING_SHADOW,
  },
});
