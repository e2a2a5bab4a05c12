/**
 * Breaks Chinese `text` that exceeds `rowLength` characters after a comma or colon, if both parts
 * then fit. Otherwise the last one or two characters would wrap onto a row of their own.
 */
export function breakAtPunctuation(text: string, rowLength: number): string {
  if (text.length <= rowLength) return text;
  const firstRow = text.slice(0, rowLength).replace(/[^，：]*$/, '');
  const secondRow = text.slice(firstRow.length);
  return secondRow.length <= rowLength ? `${firstRow}\n${secondRow}` : text;
}
