import type { ImageLoadEventData } from "expo-image";
import { useState, type ReactElement } from "react";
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
  // Holds the URL instead of a flag, because lists reuse this component for other products.
  const [uncroppedUrl, setUncroppedUrl] = useState<string | null>(null);
  const isUncropped = uncroppedUrl === url;

  function handleLoad({ source }: ImageLoadEventData): void {
    const deviation = Math.abs(source.width / source.height - STUDIO_ASPECT_RATIO);
    if (url && deviation > ASPECT_RATIO_TOLERANCE) setUncroppedUrl(url);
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
