export function getWatchUrl(videoId: string, timestampSec: number | null = null): string {
  const url = new URL("https://www.youtube.com/watch");
  url.searchParams.set("v", videoId);
  if (timestampSec !== null) url.searchParams.set("t", `${timestampSec}s`);
  return url.href;
}
