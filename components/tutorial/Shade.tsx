import { useId } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

interface ShadeProps {
  color: string;
  /** Its opacity at even steps from left to right, or from top to bottom. */
  depths: number[];
  downward?: boolean;
  style: ViewStyle;
}

/** A colour that fades in or out over a part of its parent. */
export function Shade({ color, depths, downward, style }: ShadeProps) {
  const id = useId();
  return (
    <View style={[styles.shade, style]}>
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={downward ? 0 : 1} y2={downward ? 1 : 0}>
            {depths.map((depth, step) => (
              <Stop
                key={step}
                offset={step / (depths.length - 1)}
                stopColor={color}
                stopOpacity={depth}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: "absolute", pointerEvents: "none" },
});
