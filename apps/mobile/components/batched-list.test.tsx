import { expect, jest, test } from "@jest/globals";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { BatchedList } from "./batched-list";

jest.useFakeTimers();

const NUMBERS = [1, 2, 3, 4, 5, 6, 7];
const numberList = (
  <BatchedList
    data={NUMBERS}
    renderItem={({ item }) => <Text>Row {item}</Text>}
    ListFooterComponent={<Text>Footer</Text>}
  />
);

test("the first task renders only one row", () => {
  render(numberList);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getAllByText(/Row/)).toHaveLength(1);
});

test("the footer appears only after the last row", async () => {
  render(numberList);
  await screen.findByText("Footer");
  expect(screen.getAllByText(/Row/)).toHaveLength(NUMBERS.length);
});

test("a new renderItem never receives an item of the previous data", async () => {
  render(numberList);
  await screen.findByText("Footer");
  screen.rerender(
    <BatchedList data={["ana"]} renderItem={({ item }) => <Text>{item.toUpperCase()}</Text>} />,
  );
  expect(await screen.findByText("ANA")).toBeTruthy();
});
