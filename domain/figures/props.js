// Props for the files in data/. A fixed prop is one or more shapes; an attachment moves with a joint.
import { BODY } from "./body";
import { createBeam, createLine, createPolyline } from "./shapes";

/** The distance between the centre lines of a limb and of a thin line that it rests on. */
const CONTACT_OFFSET = (BODY.limbWidth + BODY.lineWidth) / 2;

const LEG_BOTTOM_Y = (BODY.lineWidth - BODY.limbWidth) / 2;
const BACKREST_HEIGHT = 26;

export function createFloor(leftX, rightX) {
  return createLine([leftX, -CONTACT_OFFSET], [rightX, -CONTACT_OFFSET]);
}

export function createWall(x, height) {
  return createBeam([x, 0], [x, height]);
}

/** Returns the seat and two legs of a chair, on which a joint at `jointY` rests. */
export function createSeat(leftX, rightX, jointY) {
  const seatY = jointY - CONTACT_OFFSET;
  const undersideY = seatY - 2;
  return [
    createLine([leftX, LEG_BOTTOM_Y], [leftX, seatY], [rightX, seatY], [rightX, LEG_BOTTOM_Y]),
    createLine([leftX, undersideY], [rightX, undersideY]),
  ];
}

/** Returns a chair seen from the side, with its backrest at `backX`. */
export function createChair(backX, frontX, jointY) {
  const seatY = jointY - CONTACT_OFFSET;
  const backrestTop = [backX + 3 * Math.sign(backX - frontX), seatY + BACKREST_HEIGHT];
  return [...createSeat(backX, frontX, jointY), createLine([backX, seatY], backrestTop)];
}

/** Returns the two ends of a horizontal dumbbell, with a gap at [0, 0] for the hand. */
export function createDumbbell(layerName) {
  const endPoints = [
    [3, 0],
    [6.2, 0],
    [6.2, 4.2],
    [8.2, 4.2],
    [8.2, -4.2],
    [6.2, -4.2],
    [6.2, 0],
  ];
  return [1, -1].map((sign) =>
    createPolyline(
      layerName,
      endPoints.map(([x, y]) => [sign * x, y]),
    ),
  );
}

/** Returns an attachment that draws `shapes` relative to `anchor`. */
export function attachShapes(anchor, shapes, { isRotating = false } = {}) {
  return { anchor, shapes, isRotating };
}

/** Returns an attachment that draws a line from the fixed point `linkOrigin` to `anchor`. */
export function attachLink(anchor, linkOrigin) {
  return { anchor, linkOrigin };
}
