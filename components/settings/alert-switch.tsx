import type { ReactElement } from "react";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { SwitchMark } from "@/components/ui/switch-mark";
import { Touchable } from "@/components/ui/touchable";
import { useNotificationSetting } from "@/hooks/account/use-notification-setting";
import type { NotificationSettings, User } from "@/lib/api/generated";

interface AlertSwitchProps {
  user: User;
  setting: keyof NotificationSettings;
  icon: IconName;
  title: string;
}

export function AlertSwitch({ user, setting, icon, title }: AlertSwitchProps): ReactElement {
  const [isEnabled, setIsEnabled] = useNotificationSetting(user, setting);
  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={isEnabled}
      onPress={() => setIsEnabled(!isEnabled)}
    >
      <ListRow icon={icon} title={title}>
        <SwitchMark isOn={isEnabled} />
      </ListRow>
    </Touchable>
  );
}
