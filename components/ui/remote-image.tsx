import { Image, type ImageProps } from "expo-image";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useIsOffline } from "@/hooks/use-is-offline";
import { mergeClassNames } from "@/lib/class-names";

const FADE_DURATION_MS = 180;

interface RemoteImageProps extends Pick<ImageProps, "contentFit" | "onLoad"> {
  url: string | null | undefined;
  /** Shown when there is no image, or it fails to load. */
  fallback: ReactNode;
  className?: string;
}

export function RemoteImage({
  url,
  fallback,
  className,
  ...props
}: RemoteImageProps): ReactElement {
  const isOffline = useIsOffline();
  // An image that failed offline is requested again on reconnection.
  const requestKey = `${url} ${isOffline}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string>();

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        "items-center justify-center overflow-hidden bg-surface-variant",
        className,
      )}
    >
      {url && requestKey !== failedRequestKey ? (
        <Image
          source={url}
          recyclingKey={url}
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          onError={() => setFailedRequestKey(requestKey)}
          style={{ flex: 1, alignSelf: "stretch" }}
          accessibilityLabel=""
          {...props}
        />
      ) : (
        fallback
      )}
    </View>
  );
}
