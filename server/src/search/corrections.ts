import { gte, min, sql } from "drizzle-orm";
import { difference, intersection, uniqBy } from "es-toolkit";
import type { Queryable } from "../db/client.js";
import { searchTerms } from "../db/schema/stats.js";
import { listQueryWords } from "./terms.js";
import { buildCorrectionTsquery, type Correction, type MatchType } from "./tsquery.js";

/** With the space, "lipoil" is one edit from "lip oil". */
const EDIT_CHARACTERS = [..."abcdefghijklmnopqrstuvwxyz "];

const MIN_EDITED_WORD_LENGTH = 2;
/** Without a kept word to narrow it, a two-letter correction matches unrelated products. */
const MIN_UNQUALIFIED_WORD_LENGTH = 3;
const MAX_CORRECTION_COUNT = 100;

/** Lists the strings that are one deletion, transposition, substitution or insertion from `text`. */
function listEdits(text: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index < text.length; index++) {
    const [head, tail] = [text.slice(0, index), text.slice(index)];
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const character of EDIT_CHARACTERS) {
      edits.add(head + character + tail.slice(1));
      edits.add(head + character + tail);
    }
  }
  edits.delete(text);
  return [...edits];
}

function isSpecificCorrection({ keptWords, editedWords }: Correction): boolean {
  if (keptWords.length + editedWords.length === 0) return false;
  const minLength = keptWords.length > 0 ? MIN_EDITED_WORD_LENGTH : MIN_UNQUALIFIED_WORD_LENGTH;
  return editedWords.every((word) => word.length >= minLength);
}

function listCandidates(text: string): Correction[] {
  const typedWords = listQueryWords(text);
  const wordLists = uniqBy(listEdits(text).map(listQueryWords), (words) => words.join(" "));
  return wordLists
    .map((words) => ({
      keptWords: intersection(words, typedWords),
      editedWords: difference(words, typedWords),
    }))
    .filter(isSpecificCorrection);
}

function listWords({ keptWords, editedWords }: Correction): string[] {
  return [...keptWords, ...editedWords];
}

/** Returns how each of `words` matches the search terms. A word that starts no term is absent. */
async function matchTerms(db: Queryable, words: string[]): Promise<Map<string, MatchType>> {
  const word = sql<string>`word`;
  // In bytewise order, the first term at or after a word starts with it if any term does.
  const nextTerm = db
    .select({ term: min(searchTerms.term).as("term") })
    .from(searchTerms)
    .where(gte(searchTerms.term, word))
    .as("next_term");
  const rows = await db
    .select({ word, term: nextTerm.term })
    .from(sql`unnest(${sql.param([...new Set(words)])}::text[]) as ${word}`)
    .innerJoinLateral(nextTerm, sql`starts_with(${nextTerm.term}, ${word})`);
  return new Map(rows.map((row) => [row.word, row.word === row.term ? "term" : "prefix"]));
}

/**
 * Lists the tsqueries that correct one typo in the normalized `text`, in the order to try them:
 * corrections to a whole term ("nras" to "nars"), then also to a prefix ("eras" of "eraser").
 */
export async function listCorrectedTsqueries(db: Queryable, text: string): Promise<string[]> {
  const candidates = listCandidates(text);
  const matches = await matchTerms(db, candidates.flatMap(listWords));
  const corrections = candidates.filter((candidate) => {
    return listWords(candidate).every((word) => matches.has(word));
  });
  const termCorrections = corrections.filter(({ editedWords }) => {
    return editedWords.every((word) => matches.get(word) === "term");
  });

  const tsqueries = [
    buildCorrectionTsquery(termCorrections.slice(0, MAX_CORRECTION_COUNT), "term"),
    buildCorrectionTsquery(corrections.slice(0, MAX_CORRECTION_COUNT), "prefix"),
  ];
  return tsqueries.filter((tsquery) => tsquery !== "");
}
