// Each function changes what the API replies to paths that match `pathPattern`, a glob.

export async function stallResponse({ page, backend }, pathPattern) {
  await page.route(backend.apiUrl + pathPattern, () => undefined);
}

export async function failResponse(
  { page, backend },
  pathPattern,
  status = 500,
  code = "internal_error",
) {
  await page.route(backend.apiUrl + pathPattern, (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

export async function editResponse({ page, backend }, pathPattern, editBody) {
  await page.route(backend.apiUrl + pathPattern, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ json: { ...body, ...editBody(body) } });
  });
}
