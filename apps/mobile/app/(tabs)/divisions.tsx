export { DivisionsScreen as default } from "@/features/divisions/divisions-screen";
