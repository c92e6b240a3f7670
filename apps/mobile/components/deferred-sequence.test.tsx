import { expect, jest, test } from "@jest/globals";
import { render } from "@testing-library/react-native";
import { Profiler, useLayoutEffect } from "react";
import { DeferredSequence } from "./deferred-sequence";

function Child({ name, onMount }: { name: string; onMount: (name: string) => void }) {
  useLayoutEffect(() => {
    onMount(name);
  }, [name, onMount]);
  return null;
}

function createSequence(names: string[], onMount: (name: string) => void) {
  return (
    <DeferredSequence>
      {names.map((name) => (
        <Child key={name} name={name} onMount={onMount} />
      ))}
    </DeferredSequence>
  );
}

test("mounts each child in a commit of its own", () => {
  const events: string[] = [];
  render(
    <Profiler id="sequence" onRender={() => events.push("commit")}>
      {createSequence(["a", "b", "c"], (name) => events.push(name))}
    </Profiler>,
  );
  expect(events).toEqual(["commit", "a", "commit", "b", "commit", "c", "commit"]);
});

test("keeps the mounted children when one is inserted before them", () => {
  const onMount = jest.fn();
  const { rerender } = render(createSequence(["b", "c"], onMount));
  rerender(createSequence(["a", "b", "c"], onMount));
  expect(onMount.mock.calls.flat()).toEqual(["b", "c", "a"]);
});
