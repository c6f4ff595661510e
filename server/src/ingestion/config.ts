import { z } from "zod";
import { createEndpointSchema } from "../credentials.js";

/** The units per day that YouTube grants a new project. */
export const DEFAULT_DAILY_QUOTA = 10_000;

export interface YouTubeConfig {
  apiKey: string;
  apiUrl: string;
  dailyQuota?: number;
}

export const ingestionConfigSchema = z
  .object({
    YOUTUBE_API_KEY: z.string(),
    YOUTUBE_API_URL: createEndpointSchema("https://youtube.googleapis.com/youtube/v3"),
    YOUTUBE_DAILY_QUOTA: z.coerce.number().int().positive().optional(),
    CAPTIONS_DIRECTORY: z.string().optional(),
  })
  .transform((env): { youtube: YouTubeConfig; captionsDirectory?: string } => ({
    youtube: {
      apiKey: env.YOUTUBE_API_KEY,
      apiUrl: env.YOUTUBE_API_URL,
      dailyQuota: env.YOUTUBE_DAILY_QUOTA,
    },
    captionsDirectory: env.CAPTIONS_DIRECTORY,
  }));
