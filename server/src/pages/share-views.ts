import type { CreatorDetail, ProductDetail, VideoDetail } from "../catalog/schemas.js";

/** The data of a share page's Open Graph tags and of its link into the app. */
interface SharedLink {
  /** The part after "/share/" and "dewly://", e.g. "videos/aB3_x-9QkLm". */
  path: string;
  title: string;
  description: string;
  imageUrl: string | null;
}

interface MentionCounts {
  mentionCount: number;
  sponsoredMentionCount: number;
}

interface ProductView {
  product: ProductDetail;
  organicMentionCount: number;
  link: SharedLink;
}

interface CreatorView {
  creator: CreatorDetail;
  organicMentionCount: number;
  link: SharedLink;
}

interface VideoView {
  video: VideoDetail;
  link: SharedLink;
}

function countOrganicMentions({ mentionCount, sponsoredMentionCount }: MentionCounts): number {
  return mentionCount - sponsoredMentionCount;
}

export function buildProductView(product: ProductDetail): ProductView {
  return {
    product,
    organicMentionCount: countOrganicMentions(product),
    link: {
      path: `products/${product.id}`,
      title: `${product.brand} ${product.name}`,
      description: "See which creators mention it, what they said and whether it was sponsored.",
      imageUrl: product.imageUrls[0] ?? null,
    },
  };
}

export function buildCreatorView(creator: CreatorDetail): CreatorView {
  return {
    creator,
    organicMentionCount: countOrganicMentions(creator),
    link: {
      path: `creators/${creator.id}`,
      title: creator.name,
      description: `The beauty products that ${creator.name} mentions, each linked to its video.`,
      imageUrl: creator.avatarUrl,
    },
  };
}

export function buildVideoView(video: VideoDetail): VideoView {
  return {
    video,
    link: {
      path: `videos/${video.id}`,
      title: video.title,
      description: `The beauty products that ${video.creator.name} mentions in this video.`,
      imageUrl: video.thumbnailUrl,
    },
  };
}
