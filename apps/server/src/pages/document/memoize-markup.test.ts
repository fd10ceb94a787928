import { createElement } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { expect, test, vi } from 'vitest';
import { memoizeMarkup } from './memoize-markup';

test('memoized markup is escaped once, and rendered once for each value of the props', () => {
  const renderText = vi.fn(({ text }) => createElement('b', null, text));
  const Text = memoizeMarkup(renderText);
  const children = ['<i>', 'Mei', '<i>'].map((text) => createElement(Text, { text }));

  expect(renderToString(createElement('p', null, children))).toBe(
    '<p><b>&lt;i></b><b>Mei</b><b>&lt;i></b></p>',
  );
  expect(renderText).toHaveBeenCalledTimes(2);
});
