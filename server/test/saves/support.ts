import { eq } from "drizzle-orm";
import { savedProducts } from "../../src/db/schema/saves.js";
import { createSaveHandlers } from "../../src/saves/handlers.js";
import { createMany } from "../catalog/support.js";
import { createAuthHeaders, createTestApi } from "../support/api.js";
import { context, db } from "../support/context.js";
import { createProduct, createSave } from "../support/factories.js";

const api = createTestApi(createSaveHandlers(context));

/** Gives `user` `saveCount` saved products, and returns a client that is signed in as them. */
export async function createSaveClient(user, saveCount = 0) {
  const products = await createMany(saveCount, () => createProduct());
  await Promise.all(products.map((product) => createSave({ user, product })));
  const headers = await createAuthHeaders(user);
  return {
    products,
    get: (path) => api.get(path).set(headers),
    saveProduct: ({ id }) => api.put(`/me/saved/${id}`).set(headers),
    removeSave: ({ id }) => api.delete(`/me/saved/${id}`).set(headers),
    restoreSave: ({ id }) => api.post(`/me/saved/${id}/restore`).set(headers),
    countSaves: () => db.$count(savedProducts, eq(savedProducts.userId, user.id)),
  };
}
