export { ClubScreen as default } from "@/features/clubs/club-screen";
