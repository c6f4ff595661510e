import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/ui/button";
import { useFollowedCreators } from "@/hooks/follows/use-follows";
import { useUnfollowCreator } from "@/hooks/follows/use-unfollow-creator";
import { usePerformAction } from "@/hooks/use-perform-action";
import type { Creator } from "@/lib/api/generated";

interface FollowButtonProps extends Pick<ButtonProps, "size" | "variant"> {
  creator: Creator;
}

export function FollowButton({ creator, size, variant }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const { data: followedCreators } = useFollowedCreators();
  const performAction = usePerformAction();
  const unfollowCreator = useUnfollowCreator();

  return followedCreators?.some(({ id }) => id === creator.id) ? (
    <Button
      size={size}
      variant="tonal"
      icon="checkmark"
      title={t("creator.following")}
      label={t("creator.followingLabel", { name: creator.name })}
      onPress={() => unfollowCreator(creator)}
    />
  ) : (
    <Button
      size={size}
      variant={variant}
      icon="add"
      title={t("creator.follow")}
      label={t("creator.followLabel", { name: creator.name })}
      onPress={() => performAction({ type: "follow", creator })}
    />
  );
}
