import type { YieldIfDue } from "@/lib/domain/time-slicing";

import { parseQuery, splitWords } from "./tokenizer";
import { Vocabulary } from "./vocabulary";

const INDEX_BATCH_SIZE = 50;

/**
 * A typo-tolerant inverted index over immutable records. It does no work before the first query,
 * and indexes each distinct text once, however its records are later reordered or replaced.
 */
export class SearchIndex<TRecord> {
  private readonly getSearchText: (record: TRecord) => string;
  private records: readonly TRecord[] = [];
  /** Parallel to `records`. */
  private textIds: number[] = [];
  private textIdByRecord = new Map<TRecord, number>();
  private readonly textIdByText = new Map<string, number>();
  private readonly textIdsByWord = new Map<string, number[]>();
  private readonly wordsByFragment = new Map<string, string[]>();
  private nextTextId = 0;
  /** Undefined after the set of words has changed. */
  private vocabulary?: Vocabulary;

  constructor(getSearchText: (record: TRecord) => string) {
    this.getSearchText = getSearchText;
  }

  /** Returns the records that match every word of `query`, in order. A blank query matches all. */
  findMatches(records: readonly TRecord[], query: string): readonly TRecord[] {
    const terms = parseQuery(query);
    if (terms.length === 0) return records;
    if (records !== this.records) this.updateRecords(records);

    const matchCounts = this.countMatchedTerms(terms);
    const { textIds } = this;
    const termCount = terms.length;
    const recordCount = records.length;
    const matches: TRecord[] = [];
    // On Hermes, a plain loop is quicker than the callback of Array.prototype.filter.
    for (let index = 0; index < recordCount; index += 1) {
      if (matchCounts[textIds[index] ?? -1] === termCount) matches.push(records[index] as TRecord);
    }
    return matches;
  }

  /** Does the indexing of the next query on `records` ahead of time, in time slices. */
  async indexRecords(records: readonly TRecord[], yieldIfDue: YieldIfDue): Promise<void> {
    for (let startIndex = 0; startIndex < records.length; startIndex += INDEX_BATCH_SIZE) {
      for (const record of records.slice(startIndex, startIndex + INDEX_BATCH_SIZE)) {
        this.textIdByRecord.set(record, this.addText(this.getSearchText(record)));
      }
      await yieldIfDue();
    }
    this.updateRecords(records);
  }

  /** Returns, by text id, how many of the leading `terms` the text matches. */
  private countMatchedTerms(terms: readonly string[]): Uint16Array {
    const vocabulary = (this.vocabulary ??= new Vocabulary([...this.textIdsByWord.keys()]));
    const matchCounts = new Uint16Array(this.nextTextId);
    terms.forEach((term, termIndex) => {
      for (const word of vocabulary.findWords(term)) {
        for (const textId of this.textIdsByWord.get(word) ?? []) {
          if (matchCounts[textId] === termIndex) matchCounts[textId] = termIndex + 1;
        }
      }
    });
    return matchCounts;
  }

  private updateRecords(records: readonly TRecord[]): void {
    const previousTextIds = this.textIdByRecord;
    this.records = records;
    this.textIdByRecord = new Map();
    this.textIds = records.map((record) => {
      const textId = previousTextIds.get(record) ?? this.addText(this.getSearchText(record));
      this.textIdByRecord.set(record, textId);
      return textId;
    });
    this.removeUnusedTexts();
  }

  /** Returns the id of `text`, and indexes its words if it is new. */
  private addText(text: string): number {
    const existingTextId = this.textIdByText.get(text);
    if (existingTextId !== undefined) return existingTextId;

    const textId = this.nextTextId++;
    this.textIdByText.set(text, textId);
    for (const fragment of text.split(" ")) {
      for (const word of this.getFragmentWords(fragment)) {
        const textIds = this.textIdsByWord.get(word);
        if (textIds) textIds.push(textId);
        else this.textIdsByWord.set(word, [textId]);
      }
    }
    this.vocabulary = undefined;
    return textId;
  }

  /** Regular expressions are slow on Hermes, and most fragments between spaces occur many times. */
  private getFragmentWords(fragment: string): string[] {
    let words = this.wordsByFragment.get(fragment);
    if (!words) {
      words = splitWords(fragment);
      this.wordsByFragment.set(fragment, words);
    }
    return words;
  }

  /** A word that no record has would still count as correctly spelled, and so match nothing. */
  private removeUnusedTexts(): void {
    const usedTextIds = new Set(this.textIds);
    if (usedTextIds.size === this.textIdByText.size) return;

    for (const [text, textId] of this.textIdByText) {
      if (!usedTextIds.has(textId)) this.textIdByText.delete(text);
    }
    for (const [word, textIds] of this.textIdsByWord) {
      const remainingTextIds = textIds.filter((textId) => usedTextIds.has(textId));
      if (remainingTextIds.length > 0) this.textIdsByWord.set(word, remainingTextIds);
      else this.textIdsByWord.delete(word);
    }
    this.vocabulary = undefined;
  }
}
