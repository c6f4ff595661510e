import type { ReactElement } from "react";
import { View } from "react-native";
import { ProductRow } from "@/components/product/product-row";
import { SectionHeader } from "@/components/ui/headers";
import type { ProductSummary } from "@/lib/api/generated";

interface ProductSectionProps {
  title: string;
  products: ProductSummary[];
  onOpen?: () => void;
}

/** A search returns at most 20 products, so the rows need no recycling. */
export function ProductSection({
  title,
  products,
  onOpen,
}: ProductSectionProps): ReactElement | null {
  if (products.length === 0) return null;
  return (
    <View>
      <SectionHeader title={title} />
      {products.map((product) => (
        <ProductRow key={product.id} product={product} onOpen={onOpen} />
      ))}
    </View>
  );
}
