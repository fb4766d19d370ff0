/** Returns the largest height up to `maxHeight` at which a row ends, or `maxHeight` if the first row is taller. */
export function getWholeRowHeight(rowHeights: readonly number[], maxHeight: number): number {
  let height = 0;
  for (const rowHeight of rowHeights) {
    if (height + rowHeight > maxHeight) break;
    height += rowHeight;
  }
  return height === 0 ? maxHeight : height;
}
