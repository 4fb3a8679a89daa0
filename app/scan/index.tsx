import { useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CameraHandle, CameraStatus } from "@/components/scan/camera";
import { CaptureTray } from "@/components/scan/CaptureTray";
import { Viewfinder } from "@/components/scan/Viewfinder";
import { describeProblem } from "@/components/scan/wording";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/layout";
import { STUDY_LANGUAGES } from "@/domain/languages";
import { LIMITS } from "@/domain/limits";
import type { ScanLanguage } from "@/domain/scan";
import { useCapture } from "@/hooks/scan/useCapture";
import { useScans } from "@/hooks/scan/useScans";
import { useTargetNote } from "@/hooks/scan/useTargetNote";
import { tap } from "@/services/device/haptics";

export default function CaptureScreen() {
  const { t } = useTranslation();
  const link = useLocalSearchParams<{ noteId?: string; lang?: string }>();
  const note = useTargetNote(link.noteId);
  const isOverLimit = useScans().scans.some(({ stage }) => stage === "overLimit");

  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>("starting");
  const [chosen, setChosen] = useState<ScanLanguage | undefined>(
    STUDY_LANGUAGES.find((language) => language === link.lang)
  );
  const lang = chosen ?? note?.lang ?? "auto";
  const { capture, chooseFromGallery, isBusy, problem } = useCapture({
    noteId: link.noteId ?? null,
    lang,
  });

  async function takePhoto() {
    tap();
    return camera.current?.takePhoto();
  }

  return (
    <Screen title={t("scan.title")} subtitle={note && t("scan.into", { title: note.title })}>
      <View style={styles.body}>
        <Viewfinder ref={camera} status={status} onStatus={setStatus} />
        {status === "ready" && (
          <Text variant="detail" tone="muted" centered>
            {t("scan.camera.hint")}
          </Text>
        )}
        {problem && <Notice message={describeProblem(t, problem)} />}
        {isOverLimit && <Notice message={t("scan.limitNotice", { limit: LIMITS.scansPerDay })} />}
      </View>
      <CaptureTray
        lang={lang}
        camera={status}
        busy={isBusy}
        onGallery={chooseFromGallery}
        onShutter={() => capture(takePhoto)}
        onLanguage={setChosen}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.small, paddingHorizontal: SPACE.large },
});
