import { markLetters } from '@autocross/rules/search/marks';
import type { ReactElement } from 'react';
import { Text, type TextProps } from './text';

interface Props extends Omit<TextProps, 'children'> {
  text: string;
  /** A search match's `marks`. */
  marks: readonly string[];
  /** Goes before the text, and is never marked. */
  lead?: string;
}

/** Text in which the letters that matched a search stand out, by weight as well as colour. */
export function Marked({ text, marks, lead, ...look }: Props): ReactElement {
  return (
    <Text {...look}>
      {[
        lead,
        ...markLetters(text, marks).map((stretch, index) =>
          stretch.marked ? (
            <Text key={index} testID="marked" size={look.size} bold color="accent">
              {stretch.text}
            </Text>
          ) : (
            stretch.text
          ),
        ),
      ]}
    </Text>
  );
}
