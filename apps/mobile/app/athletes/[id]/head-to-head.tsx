export { HeadToHeadScreen as default } from "@/features/head-to-head/head-to-head-screen";
