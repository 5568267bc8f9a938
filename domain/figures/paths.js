import { BODY, LIMB_NAMES } from "./body";
import { interpolatePose } from "./interpolation";
import { projectPoint, solveSkeleton } from "./skeleton";
import { addScaled } from "./vector";

const FIST_VERTEX_COUNT = 12;
const ROPE_BULGE = 14;

function formatPoint(point) {
  "worklet";
  return `${Math.round(point[0] * 100) / 100} ${Math.round(point[1] * 100) / 100}`;
}

export function formatPolyline(points) {
  "worklet";
  return `M${points.map(formatPoint).join("L")}`;
}

function formatHead([x, y]) {
  "worklet";
  const left = formatPoint([x - BODY.headRadius, y]);
  const right = formatPoint([x + BODY.headRadius, y]);
  const arc = `A${BODY.headRadius} ${BODY.headRadius} 0 0 0 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

/** Returns a small polygon that the limb's round-joined stroke widens into a disc. */
function formatFist([x, y]) {
  "worklet";
  const radius = BODY.fistRadius - BODY.limbWidth / 2;
  const vertices = [];
  for (let index = 0; index < FIST_VERTEX_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / FIST_VERTEX_COUNT;
    vertices.push([x + radius * Math.cos(angle), y + radius * Math.sin(angle)]);
  }
  return `${formatPolyline(vertices)}Z`;
}

/** Returns the spine and the torso's outline, whose strokes overlap into a solid shape. */
function formatTorso(skeleton, camera) {
  "worklet";
  const [pelvis, waist, neck] = skeleton.spine;
  const formatJoint = (joint) => formatPoint(projectPoint(joint, camera));
  const formatFlank = (hip) => formatJoint(addScaled(waist, addScaled(hip, pelvis, -1), 1));
  const nearHip = skeleton.nearLeg[0];
  const farHip = skeleton.farLeg[0];
  return (
    `M${formatJoint(pelvis)}Q${formatJoint(waist)} ${formatJoint(neck)}` +
    `M${formatJoint(nearHip)}Q${formatFlank(nearHip)} ${formatJoint(skeleton.nearArm[0])}` +
    `L${formatJoint(skeleton.farArm[0])}Q${formatFlank(farHip)} ${formatJoint(farHip)}Z`
  );
}

/** Returns a curve from hand to hand whose apex is `apexHeight` above the floor. */
function formatRope(skeleton, apexHeight, camera) {
  "worklet";
  const left = projectPoint(skeleton.nearArm[2], camera);
  const right = projectPoint(skeleton.farArm[2], camera);
  // A symmetric cubic curve covers 3/4 of the distance to its control points.
  const controlY = left[1] + ((-apexHeight - left[1]) * 4) / 3;
  const leftControl = formatPoint([left[0] - ROPE_BULGE, controlY]);
  const rightControl = formatPoint([right[0] + ROPE_BULGE, controlY]);
  return `M${formatPoint(left)}C${leftControl} ${rightControl} ${formatPoint(right)}`;
}

/** Returns the SVG path data of `figure` at `elapsedMs`, keyed by layer name. */
export function buildPaths(figure, elapsedMs) {
  "worklet";
  const { camera } = figure;
  const pose = interpolatePose(figure, elapsedMs);
  const skeleton = solveSkeleton(pose);
  const paths = {
    lines: pose.rope ? formatRope(skeleton, pose.rope.height, camera) : "",
    dimmed: figure.propPath,
    solid: formatTorso(skeleton, camera),
    head: formatHead(projectPoint(skeleton.head, camera)),
  };

  for (const limbName of LIMB_NAMES) {
    const points = skeleton[limbName].map((joint) => projectPoint(joint, camera));
    const hasFist = figure.hasFists && limbName.endsWith("Arm");
    const layerName = figure.dimmedLimbs.includes(limbName) ? "dimmed" : "solid";
    paths[layerName] += formatPolyline(points) + (hasFist ? formatFist(points[2]) : "");
  }
  return paths;
}
