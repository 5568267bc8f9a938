export const FORMAT_ICONS = {
  circuit: "repeat",
  sets: "layers",
  emom: "stopwatch",
  amrap: "infinite",
  forTime: "flag",
};
