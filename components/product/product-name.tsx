import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import type { ProductPreview } from "@/lib/api/generated";

export function ProductName({ product }: { product: ProductPreview }): ReactElement {
  return (
    <View>
      <Text variant="label" numberOfLines={1}>
        {product.brand}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {product.name}
      </Text>
    </View>
  );
}
