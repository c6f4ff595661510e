import relatedVideoPatterns from "../data/related-videos.json" with { type: "json" };
import { hasLetter, splitChapters } from "./chapters.js";
import { LINE_BREAK_PATTERN } from "./excerpts.js";
import { hasVideoLink, maskLinks, OMISSION_MARK } from "./links.js";
import { createPassage, type Passage } from "./passages.js";
import { buildPhraseList, hasPhrase } from "./phrases.js";
import { hasWord } from "./tokens.js";

interface Line {
  text: string;
  startsParagraph: boolean;
  hasVideoLink: boolean;
}

const MAX_HEADING_TOKEN_COUNT = 7;
const MAX_VIDEO_TITLE_TOKEN_COUNT = 25;
const PRODUCT_LIST_WORDS = new Set(["product", "wearing"]);
const RELATED_VIDEO_PHRASES = buildPhraseList(relatedVideoPatterns);

/** Splits `description` into lines. A link on a line of its own joins the line above. */
function splitLines(description: string): Line[] {
  const lines: Line[] = [];
  let startsParagraph = true;
  for (const rawText of description.split(LINE_BREAK_PATTERN)) {
    const text = maskLinks(rawText).trim();
    const previous = lines.at(-1);
    if (hasLetter(text)) {
      lines.push({ text, startsParagraph, hasVideoLink: hasVideoLink(rawText) });
      startsParagraph = false;
    } else if (previous && !startsParagraph && text.includes(OMISSION_MARK)) {
      previous.text += ` ${text}`;
      previous.hasVideoLink ||= hasVideoLink(rawText);
    } else {
      startsParagraph = true;
    }
  }
  return lines;
}

function haveSameLinkType(line: Line, other: Line | undefined): boolean {
  return line.text.includes(OMISSION_MARK) && line.hasVideoLink === other?.hasVideoLink;
}

function isHeading({ text, tokens }: Passage, startsSection: boolean): boolean {
  if (text.endsWith(":")) return true;
  const isShortLabel = tokens.length <= MAX_HEADING_TOKEN_COUNT && !text.includes(OMISSION_MARK);
  return isShortLabel && (startsSection || hasWord(tokens, PRODUCT_LIST_WORDS));
}

function isOtherVideoTitle({ tokens, heading, timestampsSec }: Passage, line: Line): boolean {
  if (timestampsSec.length > 0 || tokens.length > MAX_VIDEO_TITLE_TOKEN_COUNT) return false;
  if (line.hasVideoLink) return true;
  const labelTokens = [...(heading?.tokens ?? []), ...tokens];
  if (hasWord(labelTokens, PRODUCT_LIST_WORDS)) return false;
  return line.text.includes(OMISSION_MARK) && hasPhrase(labelTokens, RELATED_VIDEO_PHRASES);
}

/** Returns one passage per line or chapter, each with its heading. */
export function segmentDescription(description: string): Passage[] {
  const passages: Passage[] = [];
  let heading: Passage | null = null;
  const lines = splitLines(description);
  for (const [index, line] of lines.entries()) {
    // A blank line ends a list, unless it follows the heading or separates two like items.
    const startsSection: boolean = line.startsParagraph && passages.at(-1) !== heading;
    if (startsSection && !haveSameLinkType(line, lines[index - 1])) heading = null;
    for (const { text, timestampSec } of splitChapters(line.text)) {
      const passage = createPassage("description", text, timestampSec);
      if (isHeading(passage, startsSection)) heading = passage;
      else passage.heading = heading;
      passage.isOtherVideoTitle = isOtherVideoTitle(passage, line);
      passages.push(passage);
    }
  }
  return passages;
}
