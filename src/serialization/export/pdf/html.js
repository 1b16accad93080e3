import escapeHtml from 'escape-html';

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }
}

/**
 * A template tag that returns `{ markup }` and escapes every value but its own results. Arrays
 * are concatenated, and false, null and undefined render nothing.
 */
export function html(literals, ...values) {
  return new HtmlFragment(String.raw({ raw: literals }, ...values.map(renderValue)));
}

function renderValue(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escapeHtml(value ?? '');
}
