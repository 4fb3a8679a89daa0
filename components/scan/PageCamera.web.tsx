import { useEffect, useImperativeHandle, useRef, type CSSProperties } from "react";

import type { PageCameraProps } from "./camera";

async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", width: 2560, height: 1920 },
  });
}

async function grabFrame(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality: 1 }));
}

/**
 * expo-camera's web view cannot be asked for more than 640 × 480, which is too coarse for print,
 * and it mirrors a computer's camera. This one asks the browser itself.
 */
export function PageCamera({ ref, onStatus }: PageCameraProps) {
  const video = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => (video.current ? grabFrame(video.current) : undefined),
  }));

  useEffect(() => {
    const opening = openCamera().catch((error: Error) => {
      onStatus(error.name === "NotAllowedError" ? "blockedInBrowser" : "unavailable");
      return null;
    });
    void opening.then((stream) => {
      stream?.getTracks()[0]?.addEventListener("ended", () => onStatus("unavailable"));
      if (video.current) {
        video.current.srcObject = stream;
      }
    });
    return () =>
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [onStatus]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus("ready")}
      style={style}
    />
  );
}

const style: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "contain",
};
