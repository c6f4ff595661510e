import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MentionCard } from "@/components/mention/mention-card";
import { MentionFilterChips } from "@/components/mention/mention-filter-chips";
import { DisclosureFooter } from "@/components/product/disclosure-footer";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { PagedList } from "@/components/ui/paged-list";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useProduct } from "@/hooks/catalog/use-product";
import { useProductMentions } from "@/hooks/catalog/use-product-mentions";
import type { MentionFilter, ProductMention } from "@/lib/api/generated";
import type { ScreenProps } from "@/lib/navigation";

function renderMention({ item }: { item: ProductMention }): ReactElement {
  return (
    <View className="mb-2.5">
      <MentionCard mention={item} />
    </View>
  );
}

export function MentionsScreen({ route }: ScreenProps<"Mentions">): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MentionFilter>("all");
  const { data: product } = useProduct(route.params.productId);
  const query = useProductMentions(route.params.productId, filter);

  return (
    <Screen updatedAt={query.dataUpdatedAt}>
      <StackHeader title={product?.name} />
      <Text role="heading" variant="heading" className="px-4 pt-1">
        {t("product.mentionsTitle")}
      </Text>
      {product && (
        <MentionFilterChips product={product} selectedValue={filter} onSelect={setFilter} />
      )}
      <QueryView query={query} skeleton={<ListSkeleton rowClassName="h-44" />}>
        {(mentions) => (
          <PagedList
            key={filter}
            query={query}
            data={mentions}
            keyExtractor={(mention) => mention.id}
            renderItem={renderMention}
            ListEmptyComponent={
              <EmptyState
                icon="chatbubble"
                title={t("mention.emptyTitle")}
                message={t(`mention.empty.${filter}`)}
              />
            }
            footer={<DisclosureFooter />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
