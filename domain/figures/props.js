// Props for the files in data/. A fixed prop is one or more shapes; an attachment moves with a joint.
import { createBeam } from "./shapes";

export function createBench(leftX, rightX, height) {
  return createBeam([leftX, 0], [leftX, height], [rightX, height], [rightX, 0]);
}

export function createWall(x, height) {
  return createBeam([x, 0], [x, height]);
}
