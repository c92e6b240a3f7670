export { UnknownRouteScreen as default } from "@/features/shell/unknown-route-screen";
