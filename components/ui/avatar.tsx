import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { RemoteImage } from "./remote-image";

export function Avatar({ url, size }: { url: string | null; size: number }): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <RemoteImage
        url={url}
        className="flex-1 rounded-full"
        fallback={<Icon name="person" size={size / 2} color="secondary" />}
      />
    </View>
  );
}

export function AvatarStack({ urls, size }: { urls: string[]; size: number }): ReactElement {
  return (
    <View className="flex-row">
      {[...new Set(urls)].map((url, index) => (
        <View
          key={url}
          className="rounded-full border border-surface"
          style={{ marginLeft: index === 0 ? 0 : -size / 4 }}
        >
          <Avatar url={url} size={size} />
        </View>
      ))}
    </View>
  );
}
