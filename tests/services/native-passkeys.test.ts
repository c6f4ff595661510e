import { get } from "react-native-passkeys";
import { nativePasskeys } from "@/services/native-passkeys";

jest.mock("react-native-passkeys", () => ({ get: jest.fn() }));

it.each([
  ["iOS", Object.assign(new Error("The operation was cancelled"), { code: "ERR_USER_CANCELLED" })],
  ["Android", new Error("UserCancelled")],
])("treats a dialog dismissed on %s as no credential", async (_platform, error) => {
  get.mockRejectedValue(error);

  expect(await nativePasskeys.getCredential({})).toBeNull();
});

it("passes on any other failure", async () => {
  get.mockRejectedValue(new Error("NotConfigured"));

  await expect(nativePasskeys.getCredential({})).rejects.toThrow("NotConfigured");
});
