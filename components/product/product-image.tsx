import type { ImageLoadEventData } from "expo-image";
import type { ReactElement } from "react";
import { create } from "zustand";
import { Icon, type IconName } from "@/components/ui/icon";
import { RemoteImage } from "@/components/ui/remote-image";
import type { Category, ProductPreview } from "@/lib/api/generated";
import { mergeClassNames } from "@/lib/class-names";

const CATEGORY_ICONS: Record<Category, IconName> = {
  skincare: "water-outline",
  makeup: "color-palette-outline",
  hair: "cut-outline",
  fragrance: "flower-outline",
};

/** A 4:5 studio photo has enough backdrop around the product to be cropped to a square. */
const STUDIO_ASPECT_RATIO = 4 / 5;
const ASPECT_RATIO_TOLERANCE = 0.02;

/** Shared by all instances, so that a photo seen before has its layout from the first frame. */
const useUncroppedUrls = create(() => new Set<string | undefined>());

interface ProductImageProps {
  product: ProductPreview;
  imageIndex?: number;
  iconSize?: number;
  className?: string;
  /** The padding around a photo that is shown whole. */
  uncroppedClassName?: string;
}

export function ProductImage({
  product,
  imageIndex = 0,
  iconSize = 28,
  className,
  uncroppedClassName = "p-1.5",
}: ProductImageProps): ReactElement {
  const url = product.imageUrls[imageIndex];
  const isUncropped = useUncroppedUrls((urls) => urls.has(url));

  function handleLoad({ source }: ImageLoadEventData): void {
    const deviation = Math.abs(source.width / source.height - STUDIO_ASPECT_RATIO);
    if (isUncropped || deviation <= ASPECT_RATIO_TOLERANCE) return;
    useUncroppedUrls.setState((urls) => new Set(urls).add(url), true);
  }

  return (
    <RemoteImage
      url={url}
      contentFit={isUncropped ? "contain" : "cover"}
      onLoad={handleLoad}
      fallback={<Icon name={CATEGORY_ICONS[product.category]} size={iconSize} color="secondary" />}
      className={mergeClassNames(isUncropped && ["bg-white", uncroppedClassName], className)}
    />
  );
}
