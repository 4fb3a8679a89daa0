import Svg, { G, Path } from "react-native-svg";

import { COLORS } from "@/constants/colors";
import { LOGO } from "@/constants/logo";
import { useTheme } from "@/hooks/useTheme";

export function Logo({ size }: { size: number }) {
  const theme = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={LOGO.blade} fill={theme.accent} />
      <Path d={LOGO.fold} fill={COLORS.dark.star} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={LOGO.stem} stroke={theme.accent} strokeWidth={4.5} />
        <Path d={LOGO.veins} stroke={theme.page} strokeWidth={3} />
      </G>
    </Svg>
  );
}
