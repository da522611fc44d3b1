import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Photo } from "@/components/ui/photo";
import { GAP, RADIUS } from "@/lib/theme";

import { PhotoViewer } from "./photo-viewer";

interface PhotoStripProps {
  urls: string[];
  /** What one of them is: "Damage photo". */
  label?: string;
  width?: number;
  height?: number;
}

/** A row of thumbnails that scrolls sideways. A tap shows one large. */
export function PhotoStrip({ urls, label = "Photo", width = 112, height = width }: PhotoStripProps) {
  const [opened, setOpened] = useState<number | null>(null);
  if (urls.length === 0) return null;
  return (
    <>
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.row}>
        {urls.map((url, position) => (
          <TouchableRipple
            key={url}
            role="button"
            aria-label={`${label} ${position + 1} of ${urls.length}`}
            borderless
            onPress={() => setOpened(position)}
            style={styles.tile}
          >
            <Photo thumbnail url={url} style={{ width, height }} />
          </TouchableRipple>
        ))}
      </ScrollView>
      {opened !== null && <PhotoViewer urls={urls} start={opened} label={label} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, row: { gap: GAP }, tile: { borderRadius: RADIUS } });
