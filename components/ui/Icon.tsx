import Svg, { Path } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { ICONS, type IconName } from "@/constants/icons";
import { useTheme } from "@/hooks/useTheme";

interface IconProps {
  name: IconName;
  tone?: ColorName;
  size?: number;
  filled?: boolean;
}

export function Icon({ name, tone = "ink", size = 22, filled }: IconProps) {
  const color = useTheme()[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path
        d={ICONS[name]}
        fill={filled ? color : "none"}
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
