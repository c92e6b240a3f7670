import { preventAutoHideAsync } from "expo-splash-screen";

// The splash screen stays up until the fonts and the stored theme are ready.
void preventAutoHideAsync();

export { RootCrash as ErrorBoundary } from "@/features/shell/crash-screen";
export { RootLayout as default } from "@/features/shell/root-layout";
