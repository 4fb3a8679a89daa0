import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useScanPhotoQuery } from "@/store/views/scans";

import { Card } from "../ui/Card";
import { Touchable } from "../ui/Touchable";

/** A strip of the photo. A tap unfolds it, so that a word can be checked against the page. */
export function ScanPhoto({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  const { data: uri } = useScanPhotoQuery(scanId);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    uri !== null && (
      <Card>
        <Touchable
          aria-label={t("scan.photo")}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={styles.target}
        >
          <Image
            accessibilityLabel={t("scan.photo")}
            source={uri}
            contentPosition="top"
            // A cached copy would outlive the scan.
            cachePolicy="none"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={isUnfolded ? { aspectRatio } : styles.strip}
          />
        </Touchable>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  target: { outlineOffset: -3 },
  strip: { aspectRatio: 2 },
});
