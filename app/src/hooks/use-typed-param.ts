import { MAX_QUERY_LENGTH } from '@autocross/rules/search/query';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

/** Browsers limit how often a page may rewrite its address. */
const ADDRESS_DELAY_MS = 400;
/** Half an emoji, as a cut-off paste leaves it, cannot go in an address. */
const HALF_A_CHARACTER = /\p{Surrogate}/gu;

interface TypedParam {
  text: string;
  type: (text: string) => void;
  /** Puts the text in the address now. */
  flush: () => void;
}

/** A search field whose text lives in the address, and in a draft until the typing pauses. */
export function useTypedParam(
  param: string | undefined,
  setParam: (text: string | undefined) => void,
): TypedParam {
  const [draft, setDraft] = useState<string | null>(null);
  const putInAddress = useDebouncedCallback((text: string) => {
    setParam(text.replace(HALF_A_CHARACTER, '') || undefined);
    setDraft(null);
  }, ADDRESS_DELAY_MS);

  return {
    text: draft ?? String(param ?? '').slice(0, MAX_QUERY_LENGTH),
    type(text) {
      setDraft(text);
      putInAddress(text);
    },
    flush: putInAddress.flush,
  };
}
