interface Counting {
  maxRows: number;
  /** Its line as written. Files that were joined repeat it. */
  header: string;
  separator: string;
}

/** The same text, cut just before line breaks. */
function* cutAtLines(chunks: Iterable<string>): Generator<string> {
  let rest = '\n';
  for (const chunk of chunks) {
    const cut = Math.max(chunk.lastIndexOf('\n'), chunk.lastIndexOf('\r'));
    if (cut >= 0) yield rest + chunk.slice(0, cut);
    rest = cut >= 0 ? chunk.slice(cut) : rest + chunk;
  }
  yield rest;
}

/** Looks through the text below a CSV's header far quicker than the parser, which holds the exact limit. */
export function surelyHasMoreRows(chunks: Iterable<string>, { maxRows, header, separator }: Counting): boolean {
  const quoteOrRow = /"|[\r\n](?="?\w)/g;
  const beforeOpeningQuote = `${separator}\r\n "`;
  let rows = 0;
  let isQuoted = false;
  for (const text of cutAtLines(chunks)) {
    while (quoteOrRow.test(text)) {
      const after = quoteOrRow.lastIndex;
      if (text[after - 1] === '"') isQuoted = !isQuoted && beforeOpeningQuote.includes(text.charAt(after - 2));
      else if (!isQuoted && !text.startsWith(header, after) && ++rows > maxRows) return true;
    }
  }
  return false;
}
