import { takeWhile } from 'es-toolkit';

const LINE_ENDING = /\r\n|[\r\n]/g;

/** Text inputs differ in what they do with a carriage return, so they are given line feeds only. */
export function normalizeLineEndings(text: string): string {
  return text.replace(LINE_ENDING, '\n');
}

/** Gives `editedText` the line endings of `originalText`. An added line ends like its neighbour. */
export function restoreLineEndings(
  editedText: string,
  originalText: string,
): string {
  if (!originalText.includes('\r')) {
    return editedText;
  }
  const endings: string[] = originalText.match(LINE_ENDING) ?? [];
  const originalLines = originalText.split(LINE_ENDING);
  const lines = editedText.split(LINE_ENDING);
  const addedLineCount = lines.length - originalLines.length;
  const unchangedLineCount = takeWhile(
    lines,
    (line, index) => line === originalLines[index],
  ).length;

  function getEnding(index: number): string {
    const originalIndex =
      index < unchangedLineCount
        ? index
        : Math.max(unchangedLineCount, index - addedLineCount);
    return endings[Math.min(originalIndex, endings.length - 1)] ?? '';
  }
  return lines
    .map((line, index) =>
      index < lines.length - 1 ? line + getEnding(index) : line,
    )
    .join('');
}
