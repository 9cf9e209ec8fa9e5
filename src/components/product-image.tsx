import { Image } from "expo-image";
import { cn } from "heroui-native/utils";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { formatInitials } from "@/lib/format-text";

import { AppText } from "./app-text";

const FADE_DURATION_MS = 180;

interface ImageSourceProps {
  uri: string | null;
  /** While it stays the same, a change of `uri` keeps the current image until the next has loaded. */
  recyclingKey?: string;
}

interface ProductImageProps extends ImageSourceProps {
  /** Rendered when `uri` is null or fails to load. */
  fallback: ReactNode;
  className: string;
}

/** Product photos usually have a white background, so the tile is light in every theme. */
export function ProductImage({
  uri,
  recyclingKey,
  fallback,
  className,
}: ProductImageProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) return fallback;
  return (
    <View className={cn("overflow-hidden bg-image-tile", className)}>
      <Image
        source={{ uri }}
        alt=""
        recyclingKey={recyclingKey}
        contentFit="contain"
        cachePolicy="memory-disk"
        transition={FADE_DURATION_MS}
        onError={() => setFailedUri(uri)}
        style={{ flex: 1, borderRadius: 4 }}
      />
    </View>
  );
}

interface ThumbnailProps extends ImageSourceProps {
  /** Its initials replace a missing image. */
  name: string;
}

export function Thumbnail({ name, ...sourceProps }: ThumbnailProps): ReactNode {
  const initials = (
    <View
      aria-hidden
      className="size-20 items-center justify-center rounded-lg bg-surface-secondary"
    >
      <AppText variant="pageTitle" tone="muted" allowFontScaling={false}>
        {formatInitials(name)}
      </AppText>
    </View>
  );
  return <ProductImage {...sourceProps} fallback={initials} className="size-20 rounded-lg p-1" />;
}
