export { StatisticsScreen as default } from "@/features/statistics/statistics-screen";
