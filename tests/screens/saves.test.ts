import { fireEvent, screen } from "@testing-library/react-native";
import * as productFormats from "@/lib/format/products";
import { createPage, createProduct, createProUser, createUser } from "../support/factories";
import { replyWithError, stallReply } from "../support/fake-api";
import { advanceTime, pressControl, renderApp } from "../support/render-app";

function createSaves(saveCount, productValues) {
  const items = Array.from({ length: saveCount }, (_, index) => {
    const product = createProduct({
      id: `saved-${index}`,
      name: `Cream ${index}`,
      ...productValues,
    });
    return { productId: product.id, priceAtSave: "24.50", product };
  });
  return { "GET /me/saved": createPage(items), "GET /me/saved/index": createPage(items) };
}

describe("a heart", () => {
  const user = createUser();

  it("fills before the server replies", async () => {
    await renderApp({ user, replies: { "PUT /me/saved/product-1": stallReply } });

    await pressControl("Save Acme Dew Serum");

    expect(screen.getByLabelText("Remove Acme Dew Serum from Saved")).toBeVisible();
  });

  it("fills when the first load of the saves is slower than the save", async () => {
    const replies = { "GET /me/saved/index": stallReply, "PUT /me/saved/product-1": {} };
    const { api } = await renderApp({ user, replies });
    api.replies["GET /me/saved/index"] = createPage([{ productId: "product-1" }]);

    await pressControl("Save Acme Dew Serum");

    expect(screen.getByLabelText("Remove Acme Dew Serum from Saved")).toBeVisible();
  });

  it("empties again and says so when the save fails", async () => {
    const { api } = await renderApp({
      user,
      replies: { "PUT /me/saved/product-1": replyWithError(500, "internal_error") },
    });
    api.replies["GET /me/saved/index"] = stallReply;

    await pressControl("Save Acme Dew Serum");

    expect(screen.getByLabelText("Save Acme Dew Serum")).toBeVisible();
    expect(screen.getByText("That didn’t work. Please try again.")).toBeVisible();
  });

  it("opens the Paywall at the free limit", async () => {
    await renderApp({ user, replies: createSaves(10) });

    await pressControl("Save Acme Dew Serum");

    expect(screen.getByText("Room for every favorite")).toBeVisible();
  });

  it("re-renders no other card", async () => {
    const products = ["product-1", "product-2", "product-3"].map((id) =>
      createProduct({ id, name: id }),
    );
    const { api } = await renderApp({
      user,
      replies: { "GET /products": createPage(products), "PUT /me/saved/product-2": {} },
    });
    api.replies["GET /me/saved/index"] = createPage([
      { productId: "product-2", priceAtSave: "20.00" },
    ]);
    // A card calls the first function on every render, and its heart the second.
    const formatLabel = jest.spyOn(productFormats, "formatProductLabel");
    const formatName = jest.spyOn(productFormats, "formatProductName");

    await pressControl("Save Acme product-2");

    const renderedIds = [...formatLabel.mock.calls, ...formatName.mock.calls].map(
      ([product]) => product.id,
    );
    expect(new Set(renderedIds)).toEqual(new Set(["product-2"]));
  });

  it("explains notifications after the first save only", async () => {
    const push = { getPermission: async () => "undetermined" };
    await renderApp({ user, push, replies: { "PUT /me/saved/product-1": {} } });
    await pressControl("Save Acme Dew Serum");
    await pressControl("Not now");

    await pressControl("Save Acme Dew Serum");

    expect(screen.queryByText("Want a heads-up?")).toBeNull();
  });
});

describe("the Saved tab", () => {
  it("asks a guest to sign in", async () => {
    await renderApp({ path: "saved" });

    expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
  });

  it("shows the drop since saving", async () => {
    await renderApp({ path: "saved", user: createUser(), replies: createSaves(1) });

    expect(
      screen.getByLabelText("Acme Cream 0, $20.00, down $4.50, $24.50 when you saved"),
    ).toBeVisible();
  });

  it("shows no drop for a price that is sold out", async () => {
    await renderApp({
      path: "saved",
      user: createUser(),
      replies: createSaves(1, { priceStatus: "sold_out" }),
    });

    expect(
      screen.getByLabelText("Acme Cream 0, $20.00, Sold out, $24.50 when you saved"),
    ).toBeVisible();
  });

  it("counts a lapsed subscriber's saves past the limit", async () => {
    await renderApp({ path: "saved", user: createUser(), replies: createSaves(15) });

    expect(screen.getByText("15/10")).toBeVisible();
  });

  it("shows a Pro user no counter", async () => {
    await renderApp({ path: "saved", user: createProUser(), replies: createSaves(1) });

    expect(screen.getByText("Cream 0")).toBeVisible();
    expect(screen.queryByText(/free saves/)).toBeNull();
  });

  it("removes a row by its accessibility action, and restores it with Undo", async () => {
    const replies = { ...createSaves(1), "DELETE /me/saved/saved-0": stallReply };
    await renderApp({ path: "saved", user: createUser(), replies });

    fireEvent(screen.getByLabelText(/^Acme Cream 0/), "accessibilityAction", {
      nativeEvent: { actionName: "remove" },
    });
    await advanceTime();
    expect(screen.queryByText("Cream 0")).toBeNull();
    await pressControl("Undo");

    expect(screen.getByText("Cream 0")).toBeVisible();
  });
});
