/** Two chairs facing each other, as strokes on a square canvas. */
export const logoMark = {
  canvasSize: 48,
  cornerRadius: 12,
  strokeWidth: 3,
  path:
    "M9.5 13l1.6 13.5-.8 8.5M11.1 26.5h6.4a2.6 2.6 0 0 1 2.6 2.4l.5 6.1" +
    "M38.5 13l-1.6 13.5.8 8.5M36.9 26.5h-6.4a2.6 2.6 0 0 0-2.6 2.4l-.5 6.1",
} as const
