import { STAND_IN_HOST, STAND_IN_PORT } from "../standInAddress.js";
import { createStandIn } from "./standIn.js";

const address = await createStandIn().listen({
  host: STAND_IN_HOST,
  port: STAND_IN_PORT,
});
console.log(`The stand-in backend listens at ${address}`);
