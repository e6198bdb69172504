/** The exported album is a book, so it is light. Text colours keep a 4.5 contrast on `tint`. */
export const printColors = {
  paper: '#ffffff',
  tint: '#f6f2ec',
  rule: '#ddd6cc',
  ink: '#24222b',
  mutedInk: '#635f6b',
  accent: '#5b3a9c',
  star: '#96640a',
} as const;
