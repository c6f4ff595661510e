import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import icon from "@/assets/icon.png";

export function AppIcon(): ReactElement {
  return (
    <View aria-hidden>
      <Image
        source={icon}
        accessibilityLabel=""
        style={{ width: 88, height: 88, borderRadius: 20 }}
      />
    </View>
  );
}
