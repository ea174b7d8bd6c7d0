import fc from 'fast-check';
import { expect, it } from 'vitest';
import { markLetters } from './marks';

it.each([
  ['Sam Reed', ['re'], 'Sam [Re]ed'],
  ["Kit O'Dell", ['kit', 'ode'], "[Kit] [O'De]ll"],
  ['Jérôme Roy', ['jero'], '[Jérô]me Roy'],
  ['Je\u0301ro\u0302me', ['je'], '[Je\u0301]ro\u0302me'],
  ['Lee Park-Moss', ['moss'], 'Lee Park-[Moss]'],
  ['Uwe Straßer', ['strass'], 'Uwe [Straß]er'],
  ['Sam Reed', [], 'Sam Reed'],
])('marks %s by %j', (text, marks, expected) => {
  const shown = markLetters(text, marks).map(part => (part.marked ? `[${part.text}]` : part.text));
  expect(shown.join('')).toBe(expected);
});

it('never changes the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (start, end) => {
      const text = `${start} a${end}`;
      const stretches = markLetters(text, ['a']);
      expect(stretches.map(stretch => stretch.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
