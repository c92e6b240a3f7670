export { ComparePickerScreen as default } from "@/features/compare/compare-picker-screen";
