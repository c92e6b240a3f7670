import { expect, jest, test } from "@jest/globals";
import { configure, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { CHAMPION, RUNNER_UP } from "./fake-api";
import { renderApp } from "./render-app";

// Timers are fake; the limit only has to exceed the delay before the directory download.
configure({ asyncUtilTimeout: 20_000 });

const createUser = () =>
  userEvent.setup({ advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs) });

async function pressElement(role: "button" | "link" | "radio", name: string | RegExp) {
  await createUser().press(await screen.findByRole(role, { name }));
}

test.each([
  ["/", "Follow athletes to see them here"],
  ["/divisions", CHAMPION.name],
  ["/ranking", CHAMPION.name],
  ["/ranking?view=risers", CHAMPION.name],
  ["/search", "Find any federated athlete"],
  ["/settings", "Clear cache"],
  ["/athletes/1", "100.0 %"],
  ["/athletes/1/matches", "11–8"],
  ["/athletes/1/stats", "100.0 %"],
  ["/athletes/1/ratings", "Mar 17"],
  ["/athletes/1/head-to-head", RUNNER_UP.name],
  ["/athletes/1/head-to-head?opponent=2", "11–8"],
  ["/clubs/clubeazul-sp", "Santos"],
  ["/competitions", "COPA EXEMPLO"],
  ["/competitions/10", CHAMPION.name],
  ["/competitions/10?category=ABSOLUTO", RUNNER_UP.name],
  ["/compare?athletes=1,2", RUNNER_UP.name],
  ["/compare/choose", "Choose 2 to 6 athletes"],
  ["/group-sheet", "Group sheet"],
  ["/notes", "No notes"],
  ["/no-such-route", "Page not found"],
])("%s shows %j", async (url, expectedText) => {
  await renderApp(url);
  expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
});

test("a search result opens the athlete's profile", async () => {
  await renderApp("/search");
  await createUser().type(await screen.findByLabelText("Name or club"), "avila");
  await pressElement("link", /D'Ávila/);
  expect(await screen.findByText("0.0 %")).toBeOnTheScreen();
});

test("a filter's sheet applies the chosen option", async () => {
  await renderApp("/search");
  await pressElement("button", "State");
  await pressElement("radio", "SP");
  expect(await screen.findByText(CHAMPION.name)).toBeOnTheScreen();
});

test("the star follows an athlete", async () => {
  await renderApp("/athletes/1");
  await pressElement("button", "Follow");
  expect(await screen.findByRole("button", { name: "Unfollow" })).toBeOnTheScreen();
});

const testOnAndroid = Platform.OS === "android" ? test : test.skip;

testOnAndroid("an accessibility service presses a button without a touch", async () => {
  await renderApp("/settings");
  const option = await screen.findByRole("radio", { name: "Dark" });
  fireEvent(option, "accessibilityAction", { nativeEvent: { actionName: "activate" } });
  expect(await screen.findByRole("radio", { name: "Dark", checked: true })).toBeOnTheScreen();
});

test("Home leads with the athlete marked as me", async () => {
  await renderApp("/athletes/1");
  await pressElement("button", "This is me");
  await pressElement("button", "Back");
  expect(await screen.findByText(/#1 nationally/)).toBeOnTheScreen();
});

test("the group sheet shows the card of a picked opponent", async () => {
  await renderApp("/group-sheet");
  await createUser().type(await screen.findByLabelText("Your name"), CHAMPION.name);
  await pressElement("button", new RegExp(CHAMPION.name));
  await createUser().type(await screen.findByLabelText("Add an opponent"), "avila");
  await pressElement("button", /D'Ávila/);
  expect(await screen.findByRole("link", { name: "Your meetings" })).toHaveTextContent(/1–0/);
});

test("the graph draws its line once it has a width", async () => {
  await renderApp("/athletes/1");
  const graph = await screen.findByTestId("rating-graph");
  fireEvent(graph, "layout", { nativeEvent: { layout: { width: 328, height: 200 } } });
  expect(graph.findAll((node) => String(node.type) === "RNSVGPath")).not.toHaveLength(0);
});

test("a screen that crashes offers Retry, which renders it again", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  let isBroken = true;
  function BrokenScreen() {
    if (isBroken) throw new Error("Render failed");
    return <Text>Recovered</Text>;
  }
  await renderApp("/settings", { settings: BrokenScreen });
  await screen.findByText("Something went wrong");
  isBroken = false;
  await pressElement("button", "Retry");
  expect(await screen.findByText("Recovered")).toBeOnTheScreen();
  consoleError.mockRestore();
});
