import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { ButtonPair } from "@/components/ui/action-bar";
import { BottomSheet } from "@/components/ui/overlay/bottom-sheet";
import { Photo } from "@/components/ui/photo";
import { RADIUS } from "@/lib/theme";

interface PhotoViewerProps {
  urls: string[];
  start: number;
  label: string;
  onClose: () => void;
}

/** Shows photos large and whole, one at a time. */
export function PhotoViewer({ urls, start, label, onClose }: PhotoViewerProps) {
  const [position, setPosition] = useState(start);
  const { height } = useWindowDimensions();
  const step = (by: number) => setPosition((position + by + urls.length) % urls.length);
  const title = urls.length > 1 ? `${label} ${position + 1} of ${urls.length}` : label;
  const url = urls[position];
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        urls.length > 1 && (
          <ButtonPair
            secondary={{ label: "Previous", onPress: () => step(-1) }}
            primary={{ label: "Next", onPress: () => step(1) }}
          />
        )
      }
    >
      {url ? (
        <Photo url={url} label={title} fit="contain" style={{ height: height * 0.6, borderRadius: RADIUS }} />
      ) : null}
    </BottomSheet>
  );
}
