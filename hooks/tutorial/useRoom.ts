import { useWindowDimensions } from "react-native";

/** How much room the tutorial has, counted in text: large type makes a screen small. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height && height < 500;
  return {
    /** The dots and Next move up into the header. */
    isLandscape: isLandscape && width / fontScale >= 540,
    /** Headlines and the sample page are set smaller. */
    isCompact: height / fontScale < 720 || width / fontScale < 350,
    /** Nothing on a card is pinned, and meanings get a second line. */
    isCramped: width / fontScale < 320 || height / fontScale < (isLandscape ? 320 : 480),
  };
}
