/** The text and icon colours. Tailwind needs each class name written out in full. */
export const TONE_CLASS_NAMES = {
  default: "text-foreground",
  muted: "text-muted",
  accent: "text-accent",
  onAccent: "text-accent-foreground",
  success: "text-success",
  danger: "text-danger",
  onDanger: "text-danger-foreground",
  saved: "text-deal-saved",
  onCamera: "text-white",
};

export type ColorTone = keyof typeof TONE_CLASS_NAMES;
