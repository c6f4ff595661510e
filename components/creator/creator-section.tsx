import type { ReactElement } from "react";
import { View } from "react-native";
import { SectionHeader } from "@/components/ui/headers";
import type { Creator } from "@/lib/api/generated";
import { CreatorCarousel } from "./creator-carousel";

interface CreatorSectionProps {
  title: string;
  creators: Creator[];
  onOpen?: () => void;
}

export function CreatorSection({
  title,
  creators,
  onOpen,
}: CreatorSectionProps): ReactElement | null {
  if (creators.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      <CreatorCarousel creators={creators} onOpen={onOpen} />
    </View>
  );
}
