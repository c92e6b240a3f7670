import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderRouter } from "expo-router/testing-library";
import type { ComponentType } from "react";
import { RootLayout } from "@/features/shell/root-layout";
import { fetchFakeApi } from "./fake-api";

/** Renders a fresh install at `initialUrl`. `overrides` replaces the components of routes. */
export async function renderApp(initialUrl: string, overrides: Record<string, ComponentType> = {}) {
  await AsyncStorage.clear();
  const _layout = () => <RootLayout fetch={fetchFakeApi as typeof fetch} />;
  renderRouter({ appDir: "app", overrides: { _layout, ...overrides } }, { initialUrl });
}
