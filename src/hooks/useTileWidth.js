import { useLayout } from './useLayout';

/** Returns the width of equal tiles that fill the page in two or more columns, `gap` apart and about `minWidth` wide. */
export function useTileWidth(minWidth, gap) {
  const { contentWidth, pageInset } = useLayout();
  const rowWidth = contentWidth - 2 * pageInset + gap;
  const columnCount = Math.max(2, Math.floor(rowWidth / minWidth));
  return Math.floor(rowWidth / columnCount) - gap;
}
