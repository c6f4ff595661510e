import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { API_PORT, CONSOLE_PORT } from "./ports";

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Arranges a test's data through the API and the dev console. */
export class Backend {
  apiUrl = `http://localhost:${API_PORT}`;
  consoleUrl = `http://localhost:${CONSOLE_PORT}/console`;

  constructor(request) {
    this.request = request;
  }

  async callApi(method, path, { session, data } = {}) {
    const headers = session && { Authorization: `Bearer ${session.accessToken}` };
    const response = await this.request.fetch(this.apiUrl + path, { method, headers, data });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  async callConsole(path, data) {
    const response = await this.request.post(this.consoleUrl + path, { data });
    await expect(response).toBeOK();
    return response;
  }

  async findProduct(name) {
    const { products } = await this.callApi("GET", `/search?q=${encodeURIComponent(name)}`);
    return products[0];
  }

  async findCreator(name) {
    const { creators } = await this.callApi("GET", `/search?q=${encodeURIComponent(name)}`);
    return creators[0];
  }

  async readSignInCode(email) {
    const response = await this.request.get(`${this.consoleUrl}/mailbox`, {
      params: { to: email },
    });
    const { messages } = await response.json();
    return messages[0].code;
  }

  async createSession(email = createEmail()) {
    await this.callApi("POST", "/auth/email/start", { data: { email } });
    const data = { email, code: await this.readSignInCode(email) };
    const { user, accessToken, refreshToken } = await this.callApi("POST", "/auth/email/verify", {
      data,
    });
    return { email, userId: user.id, accessToken, refreshToken };
  }

  async createProSession() {
    const session = await this.createSession();
    const receipt = JSON.stringify({
      subscriptionId: randomUUID(),
      productId: "dewly_pro_annual",
      accountId: session.userId,
      purchasedAt: new Date(),
    });
    await this.callApi("POST", "/me/entitlement", {
      session,
      data: { store: "app_store", receipt },
    });
    return session;
  }

  /** Saves trending products from the fourth on, which leaves the first cards unsaved. */
  async saveProducts(session, productCount) {
    const { items } = await this.callApi("GET", "/products");
    for (const product of items.slice(3, 3 + productCount)) {
      await this.callApi("PUT", `/me/saved/${product.id}`, { session });
    }
  }

  async listSaves(session) {
    const { items } = await this.callApi("GET", "/me/saved/index", { session });
    return items;
  }
}
