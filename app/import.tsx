import { Stack, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { ImportPreview } from "@/components/word-lists/ImportPreview";
import { ListInput } from "@/components/word-lists/ListInput";
import { useListPreview } from "@/hooks/word-lists/useListPreview";
import { useLibraryQuery } from "@/store/views/notebook";

export default function ImportScreen() {
  const { noteId } = useLocalSearchParams<{ noteId?: string }>();
  const { data: library } = useLibraryQuery();
  const reader = useListPreview(library?.notes.find((note) => note.id === noteId));
  const [text, setText] = useState("");

  return (
    <>
      {/* A swipe back would drop the pasted list without a question. */}
      <Stack.Screen options={{ gestureEnabled: text === "" && !reader.preview }} />
      {reader.preview ? (
        <ImportPreview {...reader} preview={reader.preview} />
      ) : (
        <ListInput {...reader} text={text} onChangeText={setText} />
      )}
    </>
  );
}
