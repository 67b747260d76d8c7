import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import App from "../../app/App.jsx";
import { createFakeDeviceLink } from "../fakeDeviceLink.js";
import { createWorld } from "./world.js";

// Enough for a query to answer, and too little for the receiver to.
const A_MOMENT_MS = 5;
const ROUND_TRIP_MS = 200;

export function wait(ms = ROUND_TRIP_MS) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

// A screen that has just appeared starts its queries only after the first step.
async function settle() {
  await wait(A_MOMENT_MS);
  await wait(A_MOMENT_MS);
}

export async function openApp(world = createWorld()) {
  render(<App services={world.services} flags={world.flags} />);
  await settle();
  return world;
}

export async function restart(world) {
  screen.unmount();
  world.services.link.disconnect();
  world.services.link = createFakeDeviceLink([world.aCam, world.bCam]);
  await openApp(world);
}

// Finds a control as a screen reader does. It must have a role.
export function control(name) {
  const element = screen.getByLabelText(name);
  expect(element.props.role ?? element.props.accessibilityRole).toBeTruthy();
  return element;
}

export async function press(name) {
  fireEvent.press(control(name));
  await settle();
}

export async function type(name, text) {
  fireEvent.changeText(screen.getByLabelText(name), text);
  await settle();
}

export async function readerAction(name, actionName) {
  fireEvent(control(name), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await wait();
}

export function layOut(name, layout) {
  fireEvent(control(name), "layout", { nativeEvent: { layout } });
}

export const openTab = (title) => press(`${title} tab`);

export async function connect(name = "A Cam") {
  await wait(500);
  await press(new RegExp(`^${name},`));
  await wait();
  await settle();
}

export async function openConnected(tile, world = createWorld()) {
  await openApp(world);
  await connect();
  if (tile) await press(new RegExp(`^${tile},`));
  return world;
}

export async function setAppState(state) {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener(state);
    }
  });
  await wait();
}

// For what happens outside the app: on the receiver, the camera or the network.
export async function meanwhile(happen) {
  await act(async () => happen());
  await wait();
}

export function sees(text) {
  expect(screen.getAllByText(text)).not.toHaveLength(0);
}

export function seesNo(text) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}
