import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Creator } from "@/lib/api/generated";
import { joinLabel } from "@/lib/format/text";
import { rootNavigation } from "@/lib/navigation";

interface CreatorLinkProps {
  creator: Creator;
  details: string | null;
}

export function CreatorLink({ creator, details }: CreatorLinkProps): ReactElement {
  return (
    <Touchable
      label={joinLabel(creator.name, details)}
      onPress={() => rootNavigation.navigate("Creator", { id: creator.id })}
      className="min-h-11 flex-1 flex-row items-center gap-2.5"
    >
      <Avatar url={creator.avatarUrl} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {creator.name}
        </Text>
        {details !== null && <Text variant="caption">{details}</Text>}
      </View>
    </Touchable>
  );
}
