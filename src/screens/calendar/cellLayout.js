export const CELL_GAP = 3;
export const CELL_BORDER_WIDTH = 2;

const MIN_LINE_HEIGHT = 14;
const MAX_LINE_HEIGHT = 22;

/**
 * Returns the sizes of a day's parts in a grid of `gridHeight`. A cell has room for one or two
 * lines under its number: two compact chips, or one chip with a caption.
 */
export function getCellLayout(gridHeight, weekCount) {
  const cellHeight = (gridHeight + CELL_GAP) / weekCount - CELL_GAP;
  const isTall = cellHeight >= 68;
  const numberHeight = isTall ? 22 : 15;
  const gap = isTall ? 2 : 1;
  const edgeHeight = isTall ? 3 : 2;

  const chipArea = cellHeight - 2 * CELL_BORDER_WIDTH - numberHeight;
  const chipOverhead = gap + edgeHeight;
  const lineCount = chipArea >= 2 * (MIN_LINE_HEIGHT + chipOverhead) ? 2 : 1;
  const getLineHeight = (chipCount) =>
    Math.min(MAX_LINE_HEIGHT, Math.floor((chipArea - chipCount * chipOverhead) / lineCount));

  return {
    numberHeight,
    gap,
    edgeHeight,
    lineCount,
    singleChipLineHeight: getLineHeight(1),
    stackedChipLineHeight: getLineHeight(lineCount),
  };
}
