import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { TABS } from "./tabs";

function TabPill({ current, onSelect }: { current?: string; onSelect: (route: string) => void }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const fade = `linear-gradient(transparent, ${theme.page} 70%)`;

  return (
    <View
      role="navigation"
      style={[styles.foot, { paddingBottom: bottom + SPACE.large, backgroundImage: fade }]}
    >
      <View
        role="tablist"
        style={[styles.pill, { backgroundColor: theme.card, borderColor: theme.hairline }]}
      >
        {TABS.map(({ route, label }) => {
          const isCurrent = route === current;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => onSelect(route)}
              style={[styles.tab, isCurrent && { backgroundColor: theme.page }]}
            >
              <Text
                variant={isCurrent ? "button" : "detail"}
                tone={isCurrent ? "ink" : "muted"}
                numberOfLines={1}
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function AppTabs() {
  return (
    <Tabs
      screenOptions={({ navigation }) => ({
        headerShown: false,
        // Otherwise the keyboard could reach the controls of a tab that lies beneath this one.
        sceneStyle: { display: navigation.isFocused() ? "flex" : "none" },
      })}
      tabBar={({ state, navigation }) => (
        <TabPill
          current={state.routes[state.index]?.name}
          onSelect={(route) => navigation.navigate(route)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  foot: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: "center",
    paddingHorizontal: SPACE.medium,
    pointerEvents: "box-none",
  },
  pill: {
    width: "100%",
    maxWidth: 330,
    flexDirection: "row",
    padding: SPACE.tiny,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.pill,
  },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
