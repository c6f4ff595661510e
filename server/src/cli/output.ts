/** Control characters, e.g. the ESC that starts a terminal escape sequence in a video title. */
const CONTROL_CHARACTER_PATTERN = /\p{Cc}/gu;

function toPrintableLine(text: string): string {
  return text.replace(CONTROL_CHARACTER_PATTERN, " ");
}

export function printResult(line: string): void {
  console.log(toPrintableLine(line));
}

export function printProgress(line: string): void {
  console.error(toPrintableLine(line));
}

export function printTable(header: string[], rows: string[][]): void {
  const columnWidths = header.map((title, columnIndex) => {
    return rows.reduce(
      (width, row) => Math.max(width, row[columnIndex]?.length ?? 0),
      title.length,
    );
  });
  for (const row of [header, ...rows]) {
    const cells = row.map((cell, columnIndex) => cell.padEnd(columnWidths[columnIndex] ?? 0));
    printResult(cells.join("  ").trimEnd());
  }
}
