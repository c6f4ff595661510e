import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/headers";
import { Text } from "@/components/ui/text";
import { useSave } from "@/hooks/saves/use-saves";
import type { ProductDetail } from "@/lib/api/generated";
import { formatDay } from "@/lib/format/dates";
import { formatPrice } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";
import { getPriceRange } from "@/lib/prices";
import { PriceChart } from "./price-chart";

function PriceFigure({ label, price }: { label: string; price: string }): ReactElement {
  return (
    <View accessible className="grow">
      <Text variant="caption">{label}</Text>
      <Text variant="bodyStrong">{price}</Text>
    </View>
  );
}

export function PriceHistory({ product }: { product: ProductDetail }): ReactElement | null {
  const { t } = useTranslation();
  const priceAtSave = useSave(product.id)?.priceAtSave ?? null;
  const [selectedDate, setSelectedDate] = useState<string>();

  const { priceHistory: history, currency } = product;
  const [firstDay] = history;
  if (!firstDay || !currency) return null;

  const range = getPriceRange(history);
  const low = formatPrice(range.low, currency);
  const high = formatPrice(range.high, currency);
  const selectedDay = history.find((day) => day.date === selectedDate);

  return (
    <View>
      <SectionHeader title={t("history.title")}>
        {selectedDay ? (
          <Text variant="smallStrong" className="text-primary">
            {joinDetails(formatDay(selectedDay.date), formatPrice(selectedDay.price, currency))}
          </Text>
        ) : (
          <Text variant="small">{t("history.period")}</Text>
        )}
      </SectionHeader>
      <Card className="gap-3 p-4">
        {history.length === 1 ? (
          <Text variant="small">{t("history.justStarted", { day: formatDay(firstDay.date) })}</Text>
        ) : (
          <View accessible role="img" aria-label={t("history.chartLabel", { low, high })}>
            <PriceChart
              history={history}
              currency={currency}
              selectedDate={selectedDate}
              onSelectDate={setSelectedDate}
            />
          </View>
        )}
        <View className="flex-row flex-wrap gap-3 border-t border-border pt-3">
          <PriceFigure label={t("history.low")} price={low} />
          <PriceFigure label={t("history.high")} price={high} />
          {priceAtSave !== null && (
            <PriceFigure
              label={t("history.whenSaved")}
              price={formatPrice(priceAtSave, currency)}
            />
          )}
        </View>
      </Card>
    </View>
  );
}
