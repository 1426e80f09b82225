import escapeHtml from 'escape-html';

/** Only `html` makes these, so any plain string is still to be escaped. */
class Html {
  constructor(readonly source: string) {}
}
export type { Html };

/** `false` and `undefined` print nothing, so that a part can be left out with `&&`. */
export type Content = Html | string | false | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content === false || content === undefined) return '';
  if (typeof content === 'string') return escapeHtml(content);
  return content instanceof Html ? content.source : content.map(sourceOf).join('');
}

export function html(literals: TemplateStringsArray, ...contents: Content[]): Html {
  return new Html(literals.map((literal, index) => literal + sourceOf(contents[index])).join(''));
}
