import escapeHtml from 'escape-html';

/** Markup that is safe to place in a page as it stands. */
export interface Html {
  markup: string;
}

/** A template whose strings stay text: only other `Html` is inserted unescaped. */
export function html(parts: TemplateStringsArray, ...values: (string | Html | Html[])[]): Html {
  const inserts = values.map((value) =>
    typeof value === 'string'
      ? escapeHtml(value)
      : [value]
          .flat()
          .map(({ markup }) => markup)
          .join(''),
  );
  return { markup: String.raw({ raw: parts }, ...inserts) };
}
