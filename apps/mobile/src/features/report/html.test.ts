import { html } from './html';

it('escapes an interpolated string', () => {
  expect(html`<i>${'<b>&"'}</i>`.markup).toBe('<i>&lt;b&gt;&amp;&quot;</i>');
});

it('escapes the values of a nested template once', () => {
  expect(html`<i>${[html`<b>${'&'}</b>`, '&']}</i>`.markup).toBe('<i><b>&amp;</b>&amp;</i>');
});

it('renders 0 but not false', () => {
  expect(html`<i>${0}${false}</i>`.markup).toBe('<i>0</i>');
});
