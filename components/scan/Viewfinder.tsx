import { openSettings } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Loading } from "../ui/Loading";
import { isCameraProblem, type CameraStatus, type PageCameraProps } from "./camera";
import { PageCamera } from "./PageCamera";

/** The camera's preview, or why there is none and what to do about it. */
export function Viewfinder({ ref, status, onStatus }: PageCameraProps & { status: CameraStatus }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [attempt, setAttempt] = useState(0);

  function askAgain() {
    onStatus("starting");
    setAttempt(attempt + 1);
  }

  return (
    <Card style={[styles.frame, status === "ready" && styles.live]}>
      <PageCamera key={attempt} ref={ref} onStatus={onStatus} />
      {status === "starting" && <Loading message={t("scan.camera.starting")} />}
      {isCameraProblem(status) && (
        <ScrollView style={{ backgroundColor: theme.card }} contentContainerStyle={styles.problem}>
          <EmptyState
            icon="camera"
            title={t(status === "unavailable" ? "scan.camera.none" : "scan.camera.off")}
            message={t(`scan.camera.${status}`)}
          >
            {status === "blocked" ? (
              <Button kind="secondary" label={t("scan.camera.settings")} onPress={openSettings} />
            ) : (
              <Button kind="secondary" label={t("common.tryAgain")} onPress={askAgain} />
            )}
          </EmptyState>
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginTop: SPACE.small },
  live: { backgroundColor: "black" },
  problem: { flexGrow: 1 },
});
