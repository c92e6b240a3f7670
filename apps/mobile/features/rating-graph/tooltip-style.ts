export const TOOLTIP_STYLE = {
  paddingHorizontal: "$3",
  paddingVertical: 6,
  borderRadius: "$2",
  backgroundColor: "$subtle",
} as const;
