export const API_URL = "https://api.dewly.example";

export function replyWithError(status, code) {
  return () => Response.json({ code, message: code }, { status });
}

export function stallReply() {
  return new Promise(() => undefined);
}

/**
 * Replaces `fetch`. `replies` maps "METHOD /path" to a JSON body, or to a function of the request
 * that returns a body or a Response. Tests may change `replies` later.
 */
export function installFakeApi(replies) {
  const requests = [];

  globalThis.fetch = async (fetchRequest) => {
    const { pathname, searchParams } = new URL(fetchRequest.url);
    const request = {
      route: `${fetchRequest.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      authorization: fetchRequest.headers.get("Authorization"),
      body: JSON.parse((await fetchRequest.text()) || "null"),
    };
    requests.push(request);

    const reply = replies[request.route] ?? replyWithError(404, "not_found");
    const result = typeof reply === "function" ? await reply(request) : reply;
    return result instanceof Response ? result : Response.json(result);
  };

  return {
    replies,
    requests,
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
