import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Creator } from "@/lib/api/generated";
import { rootNavigation } from "@/lib/navigation";

interface CreatorCarouselProps {
  creators: Creator[];
  onOpen?: () => void;
}

/** Extends past its parent's padding to the screen's edges. */
export function CreatorCarousel({ creators, onOpen }: CreatorCarouselProps): ReactElement {
  return (
    <View className="-mx-4">
      <FlashList
        horizontal
        data={creators}
        keyExtractor={(creator) => creator.id}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 10 }}
        renderItem={({ item: creator }) => (
          <Touchable
            label={creator.name}
            onPress={() => {
              onOpen?.();
              rootNavigation.navigate("Creator", { id: creator.id });
            }}
            className="min-h-[106px] w-20 items-center gap-1.5 px-0.5"
          >
            <Avatar url={creator.avatarUrl} size={68} />
            <Text variant="caption" numberOfLines={2} className="text-center text-foreground">
              {creator.name}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}
