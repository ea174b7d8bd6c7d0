import { markLetters } from '@autocross/rules/search/marks';
import type { ReactElement } from 'react';
import type { TextSize } from '~/lib/theme';
import { Text } from './text';

interface Props {
  text: string;
  /** A search match's `marks`. */
  marks: readonly string[];
  /** The size of the `Text` that this sits in. */
  size?: TextSize;
}

/** Text in which the letters that matched a search stand out, by weight as well as colour. */
export function Marked({ text, marks, size }: Props): ReactElement {
  return (
    <>
      {markLetters(text, marks).map((stretch, index) =>
        stretch.marked ? (
          <Text key={index} testID="marked" size={size} bold color="accent">
            {stretch.text}
          </Text>
        ) : (
          stretch.text
        ),
      )}
    </>
  );
}
