/** Returns null unless `text` is an absolute http or https URL. */
export function parseHttpUrl(text: string): URL | null {
  const url = URL.parse(text);
  return url?.protocol === "http:" || url?.protocol === "https:" ? url : null;
}
