import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useImperativeHandle, useRef } from "react";
import { AppState, StyleSheet } from "react-native";

import type { PageCameraProps } from "./camera";

/** Asks for the camera when it mounts, then fills its parent with the preview. */
export function PageCamera({ ref, onStatus }: PageCameraProps) {
  const camera = useRef<CameraView>(null);
  const [permission, , checkPermission] = useCameraPermissions({ request: true });

  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await camera.current?.takePictureAsync({ shutterSound: false }))?.uri,
  }));

  useEffect(() => {
    if (permission && !permission.granted) {
      onStatus(permission.canAskAgain ? "denied" : "blocked");
    }
  }, [permission, onStatus]);

  // The learner may be coming back from the device's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        void checkPermission();
      }
    });
    return () => subscription.remove();
  }, [checkPermission]);

  return (
    permission?.granted && (
      <CameraView
        ref={camera}
        facing="back"
        onCameraReady={() => onStatus("ready")}
        onMountError={() => onStatus("unavailable")}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
