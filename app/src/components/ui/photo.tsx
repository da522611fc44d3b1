import { Image, type ImageProps } from "expo-image";

import { absoluteUrl } from "@/lib/server-address";
import { useColors } from "@/lib/theme";

interface PhotoProps {
  url: string;
  /** What it shows. Leave it out where the text beside it says so already. */
  label?: string;
  /** Lists use thumbnails. */
  thumbnail?: boolean;
  fit?: ImageProps["contentFit"];
  style?: ImageProps["style"];
}

export function Photo({ url, label = "", fit = "cover", style }: PhotoProps) {
  const backgroundColor = useColors().surfaceVariant;
  return (
    <Image
      source={absoluteUrl(url)}
      recyclingKey={url}
      accessibilityLabel={label}
      contentFit={fit}
      style={[{ backgroundColor }, style]}
    />
  );
}
