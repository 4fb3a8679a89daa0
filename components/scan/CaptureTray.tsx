import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { RADIUS } from "@/constants/layout";
import { STUDY_LANGUAGES } from "@/domain/languages";
import type { ScanLanguage } from "@/domain/scan";
import { useTheme } from "@/hooks/useTheme";

import { choose } from "../sheets/menu";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Tray } from "../ui/Tray";
import { isCameraProblem, type CameraStatus } from "./camera";

const SCAN_LANGUAGES = ["auto", ...STUDY_LANGUAGES] as const;

interface CaptureTrayProps {
  lang: ScanLanguage;
  camera: CameraStatus;
  busy: boolean;
  onGallery: () => unknown;
  onShutter: () => unknown;
  onLanguage: (lang: ScanLanguage) => void;
}

export function CaptureTray({
  lang,
  camera,
  busy,
  onGallery,
  onShutter,
  onLanguage,
}: CaptureTrayProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const sideStyle = [styles.side, { backgroundColor: theme.page }];
  const nameOf = (value: ScanLanguage) => t(value === "auto" ? "scan.auto" : `languages.${value}`);

  async function chooseLanguage() {
    const choices = SCAN_LANGUAGES.map((value) => ({ value, title: nameOf(value) }));
    onLanguage((await choose(t("scan.pageLanguage"), choices, lang)) ?? lang);
  }

  return (
    <Tray>
      {isCameraProblem(camera) ? (
        <Button
          icon="image"
          label={t("scan.gallery")}
          busy={busy}
          onPress={onGallery}
          style={styles.side}
        />
      ) : (
        <>
          <Touchable disabled={busy} onPress={onGallery} style={sideStyle}>
            <Icon name="image" />
            <Text variant="caption" tone="muted" centered>
              {t("scan.gallery")}
            </Text>
          </Touchable>
          <Touchable
            aria-label={t("scan.takePhoto")}
            aria-busy={busy}
            disabled={camera !== "ready"}
            onPress={onShutter}
            style={[styles.shutter, { backgroundColor: theme.accent }]}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={theme.onAccent} />
            ) : (
              <Icon name="camera" tone="onAccent" size={30} />
            )}
          </Touchable>
        </>
      )}
      <Touchable onPress={chooseLanguage} style={sideStyle}>
        <Text variant="button" centered>
          {nameOf(lang)}
        </Text>
        <Text variant="caption" tone="muted" centered>
          {t("scan.language")}
        </Text>
      </Touchable>
    </Tray>
  );
}

const centred = {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: RADIUS.pill,
} as const;

const styles = StyleSheet.create({
  side: { ...centred, flex: 1, minHeight: 60 },
  shutter: { ...centred, width: 84, height: 60 },
});
