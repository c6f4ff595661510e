import type { ReactElement } from "react";
import { Switch } from "react-native";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useNotificationSetting } from "@/hooks/account/use-notification-setting";
import { useThemeColors } from "@/hooks/use-theme-colors";
import type { NotificationSettings, User } from "@/lib/api/generated";

interface AlertSwitchProps {
  user: User;
  setting: keyof NotificationSettings;
  icon: IconName;
  title: string;
}

export function AlertSwitch({ user, setting, icon, title }: AlertSwitchProps): ReactElement {
  const colors = useThemeColors();
  const [isEnabled, setIsEnabled] = useNotificationSetting(user, setting);
  return (
    <ListRow icon={icon} title={title}>
      <Switch
        aria-label={title}
        value={isEnabled}
        onValueChange={setIsEnabled}
        thumbColor={colors.white}
        trackColor={{ true: colors.primary, false: colors.border }}
        style={{ alignSelf: "center" }}
      />
    </ListRow>
  );
}
