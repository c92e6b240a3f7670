import { expect, jest, test } from "@jest/globals";
import { configure, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform, Share } from "react-native";
import { saveTextFile } from "@/lib/files/save-text-file";
import { CHAMPION } from "./fake-api";
import { renderApp } from "./render-app";

jest.mock("@/lib/files/save-text-file");

configure({ asyncUtilTimeout: 20_000 });

test("a screen reader's swipe moves the graph to the previous week", async () => {
  await renderApp("/athletes/1");
  const graph = await screen.findByRole("adjustable", { name: "Rating by week" });

  fireEvent(graph, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

  expect(graph).toHaveAccessibilityValue({ text: /^Week of Mar 10, 2025: 3470/ });
});

test("Share offers the web app's link in the field that the platform reads", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderApp("/athletes/1");

  fireEvent.press(await screen.findByRole("button", { name: "Share" }));

  const linkField = Platform.OS === "ios" ? "url" : "message";
  expect(share.mock.lastCall?.[0]).toMatchObject({
    [linkField]: expect.stringContaining("https://api.example/athletes/1"),
  });
});

test("the export hands a CSV file to the share sheet", async () => {
  await renderApp("/athletes/1/matches");

  fireEvent.press(await screen.findByRole("button", { name: "Export as CSV" }));

  await waitFor(() =>
    expect(saveTextFile).toHaveBeenCalledWith({
      fileName: "matches-joao-pedro-da-silva.csv",
      mimeType: "text/csv",
      text: expect.stringContaining(`${CHAMPION.name};Caio D'Ávila;Win;3x1;11x8 9x11 11x6 11x4`),
    }),
  );
});
