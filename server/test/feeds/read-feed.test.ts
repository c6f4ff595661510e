import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getValue, getValues } from "../../src/feeds/feed-row.js";
import { readFeed } from "../../src/feeds/read-feed.js";
import { writeTemporaryFile } from "../support/temporary-files.js";
import { toCsv } from "./fixtures.js";

async function readRows(content) {
  const rows = [];
  for await (const row of readFeed(writeTemporaryFile(content))) rows.push(row);
  return rows;
}

async function readField(content, field) {
  return (await readRows(content)).map((row) => getValue(row, field));
}

function toRss(itemContent) {
  return `<?xml version="1.0"?><rss xmlns:g="http://base.google.com/ns/1.0">
    <channel><title>Shop</title><item>${itemContent}</item></channel></rss>`;
}

describe("tables", () => {
  it("reads back any value with any delimiter", async () => {
    const titles = fc.string({ unit: fc.constantFrom(...'aé€"\n\t,;| ') });
    await fc.assert(
      fc.asyncProperty(titles, fc.constantFrom(",", "\t", ";", "|"), async (title, delimiter) => {
        expect(await readField(toCsv([{ title }], delimiter), "name")).toEqual([title.trim()]);
      }),
      { numRuns: 50 },
    );
  });

  it.each([
    ["gzip", gzipSync("name,brand\nCrème,Acme\n")],
    ["a byte-order mark", "\uFEFFname,brand\nCrème,Acme\n"],
    ["UTF-16", Buffer.from("\uFEFFname\tbrand\r\nCrème\tAcme\r\n", "utf16le")],
    ["no final line break", "name,brand\nCrème,Acme"],
    ["capitals and spaces in the header", "Brand, Product Name\nAcme, Crème\n"],
  ])("reads a feed with %s", async (_case, content) => {
    expect(await readField(content, "name")).toEqual(["Crème"]);
  });

  it("numbers rows as a spreadsheet does", async () => {
    const rows = await readRows('Price list\n\nname,brand\n"Dew\nSerum",Acme\n,\nBalm,Acme\n');

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it("marks a row with more cells than columns", async () => {
    const [row] = await readRows("name,brand,price\nDew Serum,Acme,1,106.18\n");

    expect(row.error.message).toBe(
      "4 cells for 3 columns; quote values that contain the delimiter",
    );
  });

  it("does not give a row with an unclosed quote the next row's price", async () => {
    const [row] = await readRows('name,notes,price\nBalm,"soft,20\nMist,"fine",5\n');

    expect(row.error.reason).toBe("malformed_row");
  });

  it.each(["\t", ","])("keeps quotes inside a value delimited by %j", async (delimiter) => {
    const content = 'name\tbrand\n"Dew" Serum\tAcme\n1" Curl Wand\tAcme\n';

    expect(await readField(content.replaceAll("\t", delimiter), "name")).toEqual([
      '"Dew" Serum',
      '1" Curl Wand',
    ]);
  });

  it.each([
    ["no header", "Dew Serum,Acme\n", "header has title"],
    ["no content", "", "header has title"],
    ["a cut in its last row", "name,price,brand\nDew Serum,2", "ends in the middle of row 2"],
    ["a cut inside quotes", 'name,brand\nDew Serum,"Ac', "Quote Not Closed"],
    ["a cut gzip stream", gzipSync("name,brand\nBalm,Acme\n").subarray(0, -9), "unexpected end"],
    [
      "rows between two stray quotes",
      'name,brand,size\n"A,B,1\nC,D,2\nE,F,3"\n',
      "row 2 opens a quote",
    ],
    ["an oversized row", `name,brand\n${"a".repeat(1_100_000)},Acme\n`, "Max Record Size"],
  ])("refuses a feed with %s", async (_case, content, message) => {
    await expect(readRows(content)).rejects.toThrow(message);
  });
});

describe("XML", () => {
  it("reads entities and CDATA", async () => {
    const content = toRss("<title>Dew &amp; <![CDATA[Glow]]></title>");

    expect(await readField(content, "name")).toEqual(["Dew & Glow"]);
  });

  it("does not take the shipping price for the price", async () => {
    const content = toRss(
      "<g:shipping><g:price>4 USD</g:price></g:shipping><g:price>20 USD</g:price>",
    );

    expect(await readField(content, "price")).toEqual(["20 USD"]);
  });

  it("reads a repeated element", async () => {
    const images = ["a", "b"].map(
      (url) => `<g:additional_image_link>${url}</g:additional_image_link>`,
    );
    const [row] = await readRows(toRss(images.join("")));

    expect(getValues(row, "additionalImage")).toEqual(["a", "b"]);
  });

  it("reads an Atom link", async () => {
    const content = '<feed><entry><link href="https://shop.example/a"/></entry></feed>';

    expect(await readField(content, "link")).toEqual(["https://shop.example/a"]);
  });

  it("decodes the declared encoding", async () => {
    const xml =
      '<?xml version="1.0" encoding="ISO-8859-1"?><rss><item><title>Crème</title></item></rss>';

    expect(await readField(Buffer.from(xml, "latin1"), "name")).toEqual(["Crème"]);
  });

  it("refuses a document that ends early", async () => {
    await expect(readRows("<rss><item><title>Balm</title></item>")).rejects.toThrow("truncated");
  });

  it("refuses an oversized item", async () => {
    await expect(readRows(toRss("a".repeat(1_200_000)))).rejects.toThrow("1000000 characters");
  });
});
