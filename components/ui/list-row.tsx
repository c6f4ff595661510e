import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { DividedCard } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ListRowProps {
  icon: IconName;
  title: string;
  description?: string;
  isDestructive?: boolean;
  /** Shown at the right edge. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  title,
  description,
  isDestructive,
  children,
}: ListRowProps): ReactElement {
  return (
    <View className="min-h-[50px] flex-row items-center gap-3 px-4">
      <Icon name={icon} color={isDestructive ? "danger" : "foreground"} />
      <View className="flex-1 py-3">
        <Text className={mergeClassNames(isDestructive && "text-danger")}>{title}</Text>
        {description !== undefined && <Text variant="small">{description}</Text>}
      </View>
      {children}
    </View>
  );
}

export function ActionRow({
  onPress,
  ...props
}: ListRowProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable label={props.title} onPress={onPress}>
      <ListRow {...props} />
    </Touchable>
  );
}

/** A row that leads to another screen or page. */
export function LinkRow(
  props: Pick<ListRowProps, "icon" | "title"> & { onPress: () => void },
): ReactElement {
  return (
    <ActionRow {...props}>
      <Icon name="chevron-forward" size={17} color="secondary" />
    </ActionRow>
  );
}

export function ListGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="label" className="px-1">
        {title}
      </Text>
      <DividedCard>{children}</DividedCard>
    </View>
  );
}
