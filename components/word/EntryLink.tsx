import { StyleSheet } from "react-native";

import { Button, type ButtonProps } from "../ui/Button";

/** A quiet button that lines up with the text of an entry. */
export function EntryLink(props: ButtonProps) {
  return <Button kind="quiet" {...props} style={styles.link} />;
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", paddingHorizontal: 0 },
});
