import { useWindowDimensions } from "react-native"

/** Counts the columns that fit across the window. Enlarged text needs wider columns. */
export function useColumnCount(minColumnWidth: number): number {
  const { width, fontScale } = useWindowDimensions()
  return Math.max(1, Math.floor(width / (minColumnWidth * Math.max(1, fontScale))))
}
