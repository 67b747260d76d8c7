import { registerRootComponent } from "expo";
import { useStore } from "zustand";
import App from "../app/App.jsx";
import SimulatorPanel from "./panel/SimulatorPanel.jsx";
import { createWorld } from "./world.js";

const world = createWorld();

function BarrelmarkWithSimulator() {
  const flags = useStore(world.flags);
  return (
    <App services={world.services} flags={flags}>
      <SimulatorPanel world={world} />
    </App>
  );
}

registerRootComponent(BarrelmarkWithSimulator);
