export { GroupSheetScreen as default } from "@/features/group-sheet/group-sheet-screen";
