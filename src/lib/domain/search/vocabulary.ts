import Fuse from "fuse.js";

const MAX_AGE_DIGIT_COUNT = 2;
/** A shorter term matches only the start of a word. */
const MIN_SUBSTRING_TERM_LENGTH = 3;
const MIN_FUZZY_TERM_LENGTH = 4;

/** Allows one wrong letter in three. `distance` penalizes a match that starts inside a word. */
const FUSE_OPTIONS = { threshold: 0.34, distance: 10, includeScore: true };

/** The distinct words of a search index. It decides which of them a query term stands for. */
export class Vocabulary {
  private readonly words: readonly string[];
  private readonly wordsByTerm = new Map<string, readonly string[]>();
  private readonly wordsBySubstring = new Map<string, readonly string[]>();

  constructor(words: readonly string[]) {
    this.words = words;
  }

  findWords(term: string): readonly string[] {
    let words = this.wordsByTerm.get(term);
    if (!words) {
      words = /^\d/.test(term) ? this.matchNumber(term) : this.matchText(term);
      this.wordsByTerm.set(term, words);
    }
    return words;
  }

  /** A short number is an age, so "16" matches neither the year 2016 nor the cask 1634. */
  private matchNumber(term: string): readonly string[] {
    const maxLength = term.length <= MAX_AGE_DIGIT_COUNT ? MAX_AGE_DIGIT_COUNT : Infinity;
    return this.findByPrefix(term).filter(
      (word) => word.length <= maxLength || word.startsWith(`${term}.`),
    );
  }

  private matchText(term: string): readonly string[] {
    if (term.length < MIN_SUBSTRING_TERM_LENGTH) return this.findByPrefix(term);
    const words = this.findBySubstring(term);
    const isMisspelled = words.length === 0 && term.length >= MIN_FUZZY_TERM_LENGTH;
    return isMisspelled ? this.findBySimilarity(term) : words;
  }

  private findByPrefix(term: string): readonly string[] {
    return this.findBySubstring(term).filter((word) => word.startsWith(term));
  }

  /** While the user types, only the words that matched the previous keystroke are scanned. */
  private findBySubstring(term: string): readonly string[] {
    const candidates = this.wordsBySubstring.get(term.slice(0, -1)) ?? this.words;
    const words = candidates.filter((word) => word.includes(term));
    this.wordsBySubstring.set(term, words);
    return words;
  }

  /** Returns the words that tie as the closest to `term`. */
  private findBySimilarity(term: string): readonly string[] {
    // One typo leaves either the first letter, or all that follows the second, intact.
    const firstLetter = term.charAt(0);
    const suffix = term.slice(2);
    const candidates = this.words.filter(
      (word) => word[0] === firstLetter || word.includes(suffix),
    );
    const results = new Fuse(candidates, FUSE_OPTIONS).search(term);
    return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
  }
}
