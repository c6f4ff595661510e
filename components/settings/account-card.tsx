import type { ReactElement } from "react";
import { View } from "react-native";
import { ProBadge } from "@/components/pro/pro-badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { User } from "@/lib/api/generated";
import { formatPlanStatus } from "@/lib/format/users";

export function AccountCard({ user }: { user: User }): ReactElement {
  return (
    <Card accessible className="flex-row items-center gap-3 p-3.5">
      <View
        aria-hidden
        className="h-11 w-11 items-center justify-center rounded-full bg-primary-container"
      >
        <Text variant="heading" className="uppercase text-primary">
          {user.email.charAt(0)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <Text variant="small">{formatPlanStatus(user)}</Text>
      </View>
      {user.tier === "pro" && <ProBadge />}
    </Card>
  );
}
