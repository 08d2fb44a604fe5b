export interface TextSelection {
  start: number;
  end: number;
}

export interface SelectedText {
  text: string;
  selection: TextSelection;
}

const LINE_PREFIX_PATTERN = /^(#{1,6}|-|\d+\.) +/;

/** Adds `prefix` to each selected line in place of its current one, or removes it if all lines have it. */
export function toggleLinePrefix({ text, selection }: SelectedText, prefix: string): SelectedText {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const isSeparator = (line: string): boolean => lines.length > 1 && line.trim() === '';
  const nextPrefix = lines.every((line) => isSeparator(line) || line.startsWith(prefix)) ? '' : prefix;
  const block = lines
    .map((line) => (isSeparator(line) ? line : nextPrefix + line.replace(LINE_PREFIX_PATTERN, '')))
    .join('\n');
  const cursor = start + block.length;
  return { text: text.slice(0, start) + block + text.slice(end), selection: { start: cursor, end: cursor } };
}

/** Markdown ignores a delimiter that has a space on its inner side, so outer spaces stay outside. */
function splitAtSelection({ text, selection }: SelectedText): [string, string, string] {
  const content = text.slice(selection.start, selection.end).trim();
  const start = text.indexOf(content, selection.start);
  return [text.slice(0, start), content, text.slice(start + content.length)];
}

function selectContent(before: string, content: string, after: string): SelectedText {
  return {
    text: before + content + after,
    selection: { start: before.length, end: before.length + content.length },
  };
}

/** An empty selection is replaced with `placeholder`, which is left selected. */
export function toggleBold(input: SelectedText, placeholder: string): SelectedText {
  const [before, content, after] = splitAtSelection(input);
  return before.endsWith('**') && after.startsWith('**')
    ? selectContent(before.slice(0, -2), content, after.slice(2))
    : selectContent(`${before}**`, content || placeholder, `**${after}`);
}

/** An empty selection is replaced with `placeholder`, which is left selected. */
export function insertLink(input: SelectedText, url: string, placeholder: string): SelectedText {
  const [before, content, after] = splitAtSelection(input);
  const destination = /[()\s]/.test(url) ? `<${url}>` : url;
  return selectContent(`${before}[`, content || placeholder, `](${destination})${after}`);
}
