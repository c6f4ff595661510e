/** E.g. "https://a.example/b", "www.a.example", "bit.ly/b", "pomlo.com" or "hi@a.example". */
const LINK_PATTERN =
  /(?:https?:\/\/|\bwww\.)[^\s*)\]]*|(?<![\w.+-])[\w.+-]{1,64}(?:@[\w-]{1,64}\.[a-z]|\.[a-z]{2,6}\/|\.(?:com|net|org)\b)[^\s*)\]]*/gi;
/** A link to a video or playlist, e.g. "youtu.be/abc" or "youtube.com/watch?v=abc". */
const VIDEO_LINK_PATTERN = /youtu\.be\/|youtube\.com\/(?:watch|playlist|shorts)/i;

/** Stands in for a removed link or timestamp, so that the words around it stay separate clauses. */
export const OMISSION_MARK = "\uFFFC";

export function maskLinks(text: string): string {
  return text.replace(LINK_PATTERN, OMISSION_MARK);
}

export function hasVideoLink(text: string): boolean {
  return VIDEO_LINK_PATTERN.test(text);
}
