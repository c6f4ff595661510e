import type { ProductPreview } from "@/lib/api/generated";
import { formatProductName } from "@/lib/format/products";
import { i18n } from "@/lib/i18n";
import { showErrorToast } from "@/lib/write-feedback";
import { useRuntime } from "../use-runtime";

export function useShareProduct(): (product: ProductPreview) => void {
  const { apiUrl, shareLink } = useRuntime();
  return (product) => {
    const message = i18n.t("product.shareMessage", { name: formatProductName(product) });
    shareLink(message, `${apiUrl}/share/products/${product.id}`).catch(showErrorToast);
  };
}
