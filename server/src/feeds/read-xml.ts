import { SaxesParser, type SaxesTagPlain } from "saxes";
import { addValue, MAX_ROW_LENGTH, normalizeColumnName, type FeedRow } from "./feed-row.js";

/** The element that holds one product in RSS and in Atom. */
const ITEM_ELEMENT_NAMES = ["item", "entry"];

function getLocalName(tag: SaxesTagPlain): string {
  return normalizeColumnName(tag.name.slice(tag.name.indexOf(":") + 1));
}

/** Atom gives the product's page as `<link href="…"/>`. */
function getAtomLink({ attributes: { href = "", rel = "alternate" } }: SaxesTagPlain): string {
  return rel === "alternate" ? href : "";
}

/** Reads an item's direct children only, because `g:shipping` has a `g:price` of its own. */
function createItemParser(onRow: (row: FeedRow) => void): SaxesParser {
  const parser = new SaxesParser();
  let row: FeedRow | undefined;
  let rowNumber = 0;
  let depthInItem = 0;
  let text = "";

  parser.on("opentag", (tag) => {
    if (row) depthInItem += 1;
    else if (ITEM_ELEMENT_NAMES.includes(getLocalName(tag))) {
      row = { rowNumber: ++rowNumber, values: new Map() };
    }
    if (depthInItem <= 1) text = "";
  });
  parser.on("text", (content) => (text += content));
  parser.on("cdata", (content) => (text += content));
  parser.on("closetag", (tag) => {
    if (!row) return;
    if (depthInItem === 0) {
      onRow(row);
      row = undefined;
      return;
    }
    if (depthInItem === 1) addValue(row, getLocalName(tag), text.trim() || getAtomLink(tag));
    depthInItem -= 1;
  });
  parser.on("error", (error) => {
    throw new Error(`the feed is truncated or is not well-formed XML: ${error.message}`);
  });
  return parser;
}

/** Streams the items of an RSS or Atom feed. */
export async function* readXmlRows(chunks: AsyncIterable<string>): AsyncGenerator<FeedRow> {
  const rows: FeedRow[] = [];
  const parser = createItemParser((row) => rows.push(row));
  let lengthSinceLastItem = 0;
  for await (const chunk of chunks) {
    // Feeds rendered from templates often have a blank line before the XML declaration.
    parser.write(parser.position === 0 ? chunk.trimStart() : chunk);
    lengthSinceLastItem = rows.length > 0 ? 0 : lengthSinceLastItem + chunk.length;
    if (lengthSinceLastItem > MAX_ROW_LENGTH) {
      throw new Error(
        `no item or entry ends within ${MAX_ROW_LENGTH} characters (line ${parser.line})`,
      );
    }
    yield* rows.splice(0);
  }
  parser.close();
}
