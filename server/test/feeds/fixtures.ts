export const SERUM = {
  title: "Dew Serum",
  brand: "Acme",
  google_product_category: "567",
  link: "https://shop.example/dew-serum",
  price: "20.00 USD",
};

/** Formats a Merchant CSV feed. Each row takes the values that it lacks from SERUM. */
export function toCsv(rows, delimiter = ",") {
  const records = rows.map((row) => ({ ...SERUM, ...row }));
  const header = Object.keys(Object.assign({}, SERUM, ...records));
  const lines = records.map((record) => {
    return header.map((name) => `"${(record[name] ?? "").replaceAll('"', '""')}"`);
  });
  return [header, ...lines].map((cells) => `${cells.join(delimiter)}\n`).join("");
}
