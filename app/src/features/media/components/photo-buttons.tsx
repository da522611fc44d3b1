import { Platform, StyleSheet, View } from "react-native";

import { PillButton } from "@/components/ui/pill-button";
import { Column, Row } from "@/components/ui/stack";
import { useColors } from "@/lib/theme";

import type { PhotoSource } from "../device-photos";
import { usePhotoPicker } from "../use-photo-picker";

export function UploadProgress({ progress }: { progress: number | null }) {
  const colors = useColors();
  if (progress === null) return null;
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading photos"
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

interface PhotoButtonsProps {
  label: string;
  /** How many more photos there is room for. */
  room?: number;
  onUploaded: (urls: string[]) => void;
}

/** Picks or takes photos and uploads them. A browser's own picker offers the camera, so the web has one button. */
export function PhotoButtons({ label, room = 1, onUploaded }: PhotoButtonsProps) {
  const { pick, progress } = usePhotoPicker();
  const shared = { kind: "tonal", busy: progress !== null, disabled: room < 1, style: styles.button } as const;

  async function add(source: PhotoSource) {
    const urls = await pick(source, room);
    if (urls.length > 0) onUploaded(urls);
  }

  return (
    <Column>
      <Row wrap>
        <PillButton {...shared} icon="image" label={label} onPress={() => void add("photos")} />
        {Platform.OS !== "web" && (
          <PillButton {...shared} icon="camera" label="Take a photo" onPress={() => void add("camera")} />
        )}
      </Row>
      <UploadProgress progress={progress} />
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, track: { height: 4, borderRadius: 2 } });
