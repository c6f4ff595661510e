/** For ky, whose timeout and retries end when `fetch` resolves. This one resolves after the body. */
export async function fetchWithBody(...parameters: Parameters<typeof fetch>): Promise<Response> {
  const response = await fetch(...parameters);
  return new Response(await response.arrayBuffer(), response);
}
