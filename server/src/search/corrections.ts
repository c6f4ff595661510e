import { gte, min, sql } from "drizzle-orm";
import { difference, partition } from "es-toolkit";
import type { Queryable } from "../db/client.js";
import { searchTerms } from "../db/schema/stats.js";
import { splitWords, type Alternatives } from "./terms.js";

/** With the space, "lipoil" is one edit from "lip oil". */
const EDIT_CHARACTERS = [..."abcdefghijklmnopqrstuvwxyz "];

/** Nearly every shorter word is one edit from the prefix of some term. */
const MIN_EDITED_LENGTH = 3;
const MAX_CORRECTION_COUNT = 50;

interface Correction {
  words: string[];
  editedWords: string[];
}

/** For each word that is a prefix of a search term, whether it is also a whole term. */
type TermMatches = Map<string, "term" | "prefix">;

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

function listCandidates(text: string): Correction[] {
  const typedWords = splitWords(text);
  return listEdits(text)
    .map(splitWords)
    .filter((words) => words.length > 0)
    .map((words) => ({ words, editedWords: difference(words, typedWords) }))
    .filter(({ editedWords }) => editedWords.every((word) => word.length >= MIN_EDITED_LENGTH));
}

async function matchTerms(db: Queryable, words: string[]): Promise<TermMatches> {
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
 * Lists the word lists that are one typo from the normalized `text` and hold only known words, in
 * groups to try in order: corrections to a whole term ("nras" to "nars"), then to a prefix ("eras").
 */
export async function listCorrectionGroups(db: Queryable, text: string): Promise<Alternatives[]> {
  const candidates = listCandidates(text);
  const candidateWords = candidates.flatMap(({ words }) => words);
  const matches = await matchTerms(db, candidateWords);
  const corrections = candidates.filter(({ words }) => words.every((word) => matches.has(word)));
  const groups = partition(corrections, ({ editedWords }) => {
    return editedWords.every((word) => matches.get(word) === "term");
  });
  return groups
    .filter((group) => group.length > 0)
    .map((group) => group.slice(0, MAX_CORRECTION_COUNT).map(({ words }) => words));
}
