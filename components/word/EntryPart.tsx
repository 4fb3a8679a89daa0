import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/layout";

import { Label } from "../ui/Section";
import { SourceTag } from "./SourceTag";

interface EntryPartProps extends ComponentProps<typeof SourceTag> {
  title: string;
  children: ReactNode;
}

/** A titled part of a dictionary entry, with its source. */
export function EntryPart({ title, source, children }: EntryPartProps) {
  return (
    <View style={styles.part}>
      <View style={styles.heading}>
        <Label role="heading" aria-level={2}>
          {title}
        </Label>
        <SourceTag source={source} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { paddingTop: 14, paddingBottom: 6, paddingHorizontal: SPACE.large },
  heading: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.small },
});
