import querystring from "node:querystring";
import { platformIdSchema } from "./youtube-schemas.js";

/** A channel's handle, e.g. "@amara.in-bloom" or "@美容". */
const HANDLE_PATTERN = /^@[\p{L}\p{M}\p{N}._·-]{1,100}$/u;

/** Captures the handle or id of e.g. "youtube.com/@amara/videos" or "https://youtube.com/channel/UC1". */
const CHANNEL_URL_PATTERN =
  /^(?:https?:\/\/)?(?:www\.|m\.)?youtube\.com\/(?:channel\/|(?=@))([^/?#]+)/i;

type ChannelReference = { handle: string } | { channelId: string };

/** Parses an @handle, a channel URL or a channel id. Handles are case-insensitive. */
export function parseChannelReference(reference: string): ChannelReference {
  const text = reference.trim();
  const identifier = querystring.unescape(CHANNEL_URL_PATTERN.exec(text)?.[1] ?? text);
  if (HANDLE_PATTERN.test(identifier)) return { handle: identifier.toLowerCase() };
  if (platformIdSchema.safeParse(identifier).success) return { channelId: identifier };
  throw new Error(
    `creator must be an @handle, a channel id, or a youtube.com URL with either, got "${reference}"`,
  );
}
