import { useEffect, useRef } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { Bound } from "@/components/ui/form/bound";
import { Labelled } from "@/components/ui/form/labelled";
import { IconAction } from "@/components/ui/icon-action";
import { Photo } from "@/components/ui/photo";
import { Fill, Row } from "@/components/ui/stack";
import { GAP, RADIUS, TIGHT_TEXT_SCALE, useColors } from "@/lib/theme";

import { PhotoButtons } from "./photo-buttons";

interface PhotosFieldProps {
  label: string;
  hint?: string;
  max: number;
  /** The first photo is the cover, and any other can be made so. */
  cover?: boolean;
}

/** A form's list of photo addresses. Each photo is uploaded as it is picked. */
export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  max,
  cover,
  ...labelled
}: Bound<Values, Output> & PhotosFieldProps) {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const urls: string[] = field.value ?? [];
  const without = (url: string) => urls.filter((other) => other !== url);

  // A photo can be removed while others are still on their way up.
  const latest = useRef(urls);
  useEffect(() => void (latest.current = urls));

  return (
    <Labelled {...labelled} problem={fieldState.error?.message}>
      <PhotoButtons
        label={`Add photos (${urls.length}/${max})`}
        room={max - urls.length}
        onUploaded={(added) => field.onChange([...latest.current, ...added])}
      />
      {urls.length > 0 && (
        <Row wrap>
          {urls.map((url, position) => (
            <View key={url} style={[styles.tile, { backgroundColor: colors.card }]}>
              <Photo thumbnail url={url} label={`Photo ${position + 1}`} style={styles.photo} />
              <Row gap={0}>
                <Fill>
                  {cover && position === 0 ? (
                    <Text variant="labelLarge" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.cover}>
                      Cover
                    </Text>
                  ) : cover ? (
                    <IconAction
                      icon="star-outline"
                      label={`Make photo ${position + 1} the cover`}
                      onPress={() => field.onChange([url, ...without(url)])}
                    />
                  ) : null}
                </Fill>
                <IconAction
                  icon="trash-can-outline"
                  label={`Remove photo ${position + 1}`}
                  onPress={() => field.onChange(without(url))}
                />
              </Row>
            </View>
          ))}
        </Row>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tile: { width: 112, borderRadius: RADIUS, overflow: "hidden" },
  photo: { height: 96 },
  cover: { paddingLeft: GAP },
});
