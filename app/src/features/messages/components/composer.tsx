import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { Platform, StyleSheet, TextInput } from "react-native";

import { z } from "zod";

import { MAX_MESSAGE_PHOTOS, messageContentSchema } from "@peer-rental/core/messages";

import { IconAction } from "@/components/ui/icon-action";
import { Column, Fill, Row } from "@/components/ui/stack";
import { ProblemText } from "@/components/ui/typography";
import { UploadProgress } from "@/features/media/components/photo-buttons";
import { PhotoStrip } from "@/features/media/components/photo-strip";
import type { PhotoSource } from "@/features/media/device-photos";
import { usePhotoPicker } from "@/features/media/use-photo-picker";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { GAP, TARGET, useColors } from "@/lib/theme";

import { enqueue } from "../outbox";
import { forgetPhotos, keepPhoto, useShowableUrls } from "../unsent-photos";

// Its photos are not yet on the server, so they have no address to check.
const contentSchema = messageContentSchema.safeExtend({ photoUrls: z.array(z.string()).default([]) });
const BLANK = { text: "", photoUrls: [] };
const CHARACTERS_PER_LINE = 30;
const MOST_LINES = 5;

/** A phone's input grows by itself. A browser's has to be told how many lines to show. */
const linesFor = (text: string) =>
  Math.min(
    MOST_LINES,
    text.split("\n").reduce((lines, line) => lines + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0),
  );

interface ComposerProps {
  conversationId: string;
  /** Text to start from, which goes below anything already typed. Nothing is sent until the user sends it. */
  suggestion?: string;
  onSuggestionTaken: () => void;
  onSend: () => void;
}

export function Composer({ conversationId, suggestion, onSuggestionTaken, onSend }: ComposerProps) {
  const colors = useColors();
  const { pick, progress } = usePhotoPicker(keepPhoto);
  // Fixed, so that what is being typed stays when a stand-in gives way to the real conversation.
  const [draft] = useState(`message:${conversationId}`);
  const { control, submit, reset, getValues, setValue, isDraftRead } = useSchemaForm(contentSchema, {
    defaultValues: BLANK,
    draft,
  });
  const { field: words, fieldState } = useController({ control, name: "text" });
  const { field: photos } = useController({ control, name: "photoUrls" });
  const [text, photoUrls] = [words.value ?? "", photos.value ?? []];
  const shownUrls = useShowableUrls(photoUrls);
  const room = progress === null ? MAX_MESSAGE_PHOTOS - photoUrls.length : 0;

  useEffect(() => {
    if (!suggestion || !isDraftRead) return;
    const typed = getValues("text")?.trimEnd() ?? "";
    if (!typed.includes(suggestion)) setValue("text", typed ? `${typed}\n\n${suggestion}` : suggestion);
    onSuggestionTaken();
  }, [suggestion, isDraftRead, getValues, setValue, onSuggestionTaken]);

  const addPhotos = (source: PhotoSource) =>
    void pick(source, room).then((urls) => photos.onChange([...photoUrls, ...urls]));

  const send = submit(async (content) => {
    enqueue(conversationId, content);
    reset(BLANK);
    onSend();
  });

  return (
    <Column gap={4} style={[styles.composer, { borderTopColor: colors.outlineVariant }]}>
      <UploadProgress progress={progress} />
      {photoUrls.length > 0 && (
        <Row>
          <Fill>
            <PhotoStrip urls={shownUrls} label="Photo to send" width={64} />
          </Fill>
          <IconAction
            icon="close"
            label="Remove photos"
            disabled={progress !== null}
            onPress={() => {
              forgetPhotos(photoUrls);
              photos.onChange([]);
            }}
          />
        </Row>
      )}
      {text && fieldState.error ? <ProblemText>{fieldState.error.message}</ProblemText> : null}
      <Row gap={4} style={styles.line}>
        <IconAction icon="image-outline" label="Add photos" disabled={room < 1} onPress={() => addPhotos("photos")} />
        {Platform.OS !== "web" && (
          <IconAction
            icon="camera-outline"
            label="Take a photo"
            disabled={room < 1}
            onPress={() => addPhotos("camera")}
          />
        )}
        <TextInput
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={colors.muted}
          multiline
          numberOfLines={Platform.OS === "web" ? linesFor(text) : undefined}
          value={text}
          onChangeText={words.onChange}
          style={[styles.input, { color: colors.onSurface, borderColor: colors.outline }]}
        />
        <IconAction
          icon="send"
          label="Send"
          color={colors.primary}
          disabled={progress !== null || (text.trim() === "" && photoUrls.length === 0)}
          onPress={send}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { padding: GAP, borderTopWidth: StyleSheet.hairlineWidth },
  line: { alignItems: "flex-end" },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    maxHeight: 3 * TARGET,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: TARGET / 2,
    fontSize: 16,
  },
});
