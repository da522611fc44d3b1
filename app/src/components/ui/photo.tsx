import { useMemo } from "react";

import { Image, type ImageProps } from "expo-image";

import { thumbnailUrl } from "@peer-rental/core/media";

import { absoluteUrl } from "@/lib/server-address";
import { onSessionEnd, useSession } from "@/lib/session";
import { useColors } from "@/lib/theme";

// The phone's cache is keyed by address alone, so it would show one user's private photos to the next.
onSessionEnd(() => void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]));

interface PhotoProps {
  url: string;
  /** What it shows. Leave it out where the text beside it says so already. */
  label?: string;
  /** Lists use thumbnails. */
  thumbnail?: boolean;
  fit?: ImageProps["contentFit"];
  style?: ImageProps["style"];
}

export function Photo({ url, label = "", thumbnail, fit = "cover", style }: PhotoProps) {
  const backgroundColor = useColors().surfaceVariant;
  const token = useSession((session) => session.token);
  // On the web, a new source object is fetched again.
  const source = useMemo(() => {
    if (!url.startsWith("/")) return { uri: url };
    const uri = absoluteUrl(thumbnail ? thumbnailUrl(url) : url);
    return { uri, headers: token ? { Authorization: `Bearer ${token}` } : undefined };
  }, [url, thumbnail, token]);

  return (
    <Image
      source={source}
      recyclingKey={url}
      accessible={label !== ""}
      accessibilityLabel={label}
      contentFit={fit}
      style={[{ backgroundColor }, style]}
    />
  );
}
