// Turns a pose into the shapes that move: the body, and the props that are attached to it.
import { BODY, LIMB_NAMES } from "./body";
import { projectPoint } from "./camera";
import { createCircle, createCurve, createPolyline, transformShape } from "./shapes";
import { solveSkeleton } from "./skeleton";
import { RADIANS_PER_DEGREE } from "./vector";

const ROPE_BULGE = 5;

function projectSkeleton(skeleton, camera) {
  "worklet";
  const project = (point) => projectPoint(point, camera);
  return {
    head: project(skeleton.head),
    spine: skeleton.spine.map(project),
    flanks: skeleton.flanks.map(project),
    nearArm: skeleton.nearArm.map(project),
    farArm: skeleton.farArm.map(project),
    nearLeg: skeleton.nearLeg.map(project),
    farLeg: skeleton.farLeg.map(project),
  };
}

function getMidpoint(first, second) {
  "worklet";
  return [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
}

function createBodyShapes(joints, { dimmedLimbs, hasFists }) {
  "worklet";
  const { spine, flanks, nearArm, farArm, nearLeg, farLeg } = joints;
  // The strokes of the spine and of the outline overlap into a solid torso.
  const outline = [
    nearLeg[0],
    flanks[0],
    nearArm[0],
    spine[2],
    farArm[0],
    flanks[1],
    farLeg[0],
    spine[0],
    nearLeg[0],
  ];
  const shapes = [
    createCircle("filled", joints.head, BODY.headRadius),
    createCurve("solid", spine),
    createCurve("solid", outline),
  ];
  for (const limbName of LIMB_NAMES) {
    const layerName = dimmedLimbs.includes(limbName) ? "dimmed" : "solid";
    shapes.push(createPolyline(layerName, joints[limbName]));
    if (hasFists && limbName.endsWith("Arm")) {
      shapes.push(
        createCircle(layerName, joints[limbName][2], BODY.fistRadius - BODY.limbWidth / 2),
      );
    }
  }
  return shapes;
}

/** Returns a curve from the `left` hand to the `right` hand through an apex at `apexY`. */
function createRope(left, right, apexY) {
  "worklet";
  const leftCorner = [left[0] - ROPE_BULGE, apexY];
  const rightCorner = [right[0] + ROPE_BULGE, apexY];
  const apex = getMidpoint(leftCorner, rightCorner);
  return createCurve("lines", [left, leftCorner, apex, rightCorner, right]);
}

/** Returns the position of `anchor`, and the angle of the bone that ends there: 0 is down. */
function getAnchorTransform(anchor, joints, pose) {
  "worklet";
  if (anchor === "prop") {
    return { origin: [pose.prop.x, pose.prop.y], angleDeg: pose.prop.angleDeg };
  }
  const [start, end] =
    anchor === "arms"
      ? [1, 2].map((index) => getMidpoint(joints.nearArm[index], joints.farArm[index]))
      : joints[anchor].slice(-2);
  const angleDeg = Math.atan2(end[0] - start[0], start[1] - end[1]) / RADIANS_PER_DEGREE;
  return { origin: end, angleDeg };
}

function createAttachmentShapes({ anchor, shapes, isRotating, linkOrigin }, joints, pose) {
  "worklet";
  const { origin, angleDeg } = getAnchorTransform(anchor, joints, pose);
  if (linkOrigin) {
    return [createPolyline("lines", [linkOrigin, origin])];
  }
  return shapes.map((shape) => transformShape(shape, origin, isRotating ? angleDeg : 0));
}

/** Returns the shapes of the body in `pose`, and of the attachments of `appearance`. */
export function createPoseShapes(pose, appearance) {
  "worklet";
  const joints = projectSkeleton(solveSkeleton(pose), appearance.camera);
  const shapes = createBodyShapes(joints, appearance);
  if (pose.rope) {
    shapes.push(createRope(joints.nearArm[2], joints.farArm[2], pose.rope.height));
  }
  for (const attachment of appearance.attachments) {
    shapes.push(...createAttachmentShapes(attachment, joints, pose));
  }
  return shapes;
}
