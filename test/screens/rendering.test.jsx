import { screen } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";
import MarksPlot from "../../app/components/MarksPlot.jsx";
import NearbyDevices from "../../app/components/NearbyDevices.jsx";
import RulerScale from "../../app/components/RulerScale.jsx";
import RulerSlider from "../../app/components/RulerSlider.jsx";
import MotorControlScreen from "../../app/screens/MotorControlScreen.jsx";
import MarkList from "../../app/screens/parts/MarkList.jsx";
import { createSimulatedDevice } from "../../dev/simulator/device.js";
import { touchSlider, turnKnobAQuarter } from "./gestures.js";
import { COOKE_ROW, worldWith } from "./lensSteps.js";
import { layOut, openApp, openConnected, press, sees, wait } from "./user.jsx";
import { createWorld } from "./world.js";

// The real component behind a function that counts its renders.
function mockCounted(path) {
  const actual = jest.requireActual(`../../app/${path}`);
  const counted = Object.defineProperty(jest.fn(actual.default), "name", {
    value: actual.default.name,
  });
  return { ...actual, __esModule: true, default: counted };
}
jest.mock("../../app/components/MarksPlot.jsx", () =>
  mockCounted("components/MarksPlot.jsx"),
);
jest.mock("../../app/components/NearbyDevices.jsx", () =>
  mockCounted("components/NearbyDevices.jsx"),
);
jest.mock("../../app/components/RulerScale.jsx", () =>
  mockCounted("components/RulerScale.jsx"),
);
jest.mock("../../app/components/RulerSlider.jsx", () =>
  mockCounted("components/RulerSlider.jsx"),
);
jest.mock("../../app/screens/MotorControlScreen.jsx", () =>
  mockCounted("screens/MotorControlScreen.jsx"),
);
jest.mock("../../app/screens/parts/MarkList.jsx", () =>
  mockCounted("screens/parts/MarkList.jsx"),
);
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  __esModule: true,
  useReducedMotion: jest.fn(() => false),
}));

async function dragFocusFromCleanCounts() {
  await openConnected("Motor Control", await worldWith([{}]));
  await press("Lens, None");
  await press(/^Cooke/);
  const finger = await touchSlider("Focus");
  await wait();
  jest.clearAllMocks();

  for (let step = 1; step <= 20; step += 1) await finger.moveTo(0, -5 * step);
  await finger.lift();
}

test("dragging one slider redraws no other", async () => {
  await dragFocusFromCleanCounts();
  const redrawn = new Set(RulerSlider.mock.calls.map(([props]) => props.name));
  expect([...redrawn]).toEqual(["Focus"]);
});

test("dragging a slider redraws neither the screen nor its own ruler", async () => {
  await dragFocusFromCleanCounts();
  expect(MotorControlScreen).not.toHaveBeenCalled();
  expect(RulerScale).not.toHaveBeenCalled();
});

test("turning the knob redraws none of the marks", async () => {
  await openConnected("Lens Maps", await worldWith([{}]));
  await press(COOKE_ROW);
  layOut(/^Chart of/, { width: 350, height: 120 });
  jest.clearAllMocks();

  await turnKnobAQuarter();

  sees("Position 39 192");
  expect(MarkList).not.toHaveBeenCalled();
  expect(MarksPlot).not.toHaveBeenCalled();
});

test("50 devices advertising at 10 Hz redraw the list twice a second", async () => {
  const otherDevices = Array.from({ length: 47 }, (_, index) =>
    createSimulatedDevice(`id${index}`, -70, {
      devices: [{ name: `Kit ${index}`, productType: "receiver" }],
    }),
  );
  await openApp(createWorld({ otherDevices }));

  // Short steps, so that React cannot batch what a phone would draw one by one.
  for (let ms = 0; ms < 2000; ms += 20) await wait(20);

  sees("Kit 46");
  expect(NearbyDevices).toHaveBeenCalledTimes(4);
});

test.each([
  [false, 1],
  [true, 0],
])(
  "with reduced motion %p, the scan shows %i moving wave",
  async (reduced, count) => {
    useReducedMotion.mockReturnValue(reduced);
    await openApp();
    expect(screen.queryAllByTestId("scan wave")).toHaveLength(count);
  },
);
