export { RatedWeeksScreen as default } from "@/features/rating-graph/rated-weeks-screen";
