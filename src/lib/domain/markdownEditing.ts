export interface TextSelection {
  start: number;
  end: number;
}

export interface TextEdit {
  text: string;
  selection: TextSelection;
}

/** Wraps the selection, or `placeholder` when it is empty, and selects the wrapped text. */
export function wrapSelection(
  { text, selection }: TextEdit,
  prefix: string,
  suffix: string,
  placeholder: string,
): TextEdit {
  // Markdown ignores a marker that has a space on its inner side.
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.start + selectedText.length - selectedText.trimStart().length;
  const end = start + selectedText.trim().length;
  const innerText = selectedText.trim() || placeholder;
  return {
    text: text.slice(0, start) + prefix + innerText + suffix + text.slice(end),
    selection: { start: start + prefix.length, end: start + prefix.length + innerText.length },
  };
}

/** Adds `prefix` to each selected line, or removes it when all of them have it. */
export function toggleLinePrefix({ text, selection }: TextEdit, prefix: string): TextEdit {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const hasPrefix = lines.every((line) => line.startsWith(prefix));
  const block = lines
    .map((line) => (hasPrefix ? line.slice(prefix.length) : prefix + line))
    .join('\n');
  const cursor = start + block.length;
  return {
    text: text.slice(0, start) + block + text.slice(end),
    selection: { start: cursor, end: cursor },
  };
}
