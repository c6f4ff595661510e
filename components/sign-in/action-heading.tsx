import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProductCollage } from "@/components/product/product-collage";
import { Text } from "@/components/ui/text";
import type { BlockedAction } from "@/lib/navigation";

interface ActionHeadingProps {
  action: BlockedAction | undefined;
  textKey:
    | `pro.headings.${BlockedAction["type"]}`
    | `signIn.headings.${BlockedAction["type"] | "default" | "expired"}`;
}

/** The top of Sign-in and Paywall: pictures, and a heading that names the blocked action. */
export function ActionHeading({ action, textKey }: ActionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const product = action?.type === "save" ? action.product : undefined;
  const name = action?.type === "follow" ? action.creator.name : product?.name;

  return (
    <View className="items-center gap-1 pt-6">
      <ProductCollage product={product} />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {t(`${textKey}.title`, { name })}
      </Text>
      <Text className="text-center text-secondary">{t(`${textKey}.message`, { name })}</Text>
    </View>
  );
}
