import { memo } from "react";
import { Path } from "react-native-svg";
import { getStill } from "../../domain/figures";
import { getLayers } from "../../domain/figures/layers";
import { PictogramFrame } from "./PictogramFrame";

/** The still of a figure, fitted to a box of `width` by `height` design units. */
export const Pictogram = memo(function Pictogram({
  figureId,
  width,
  height = width,
  color,
  isMirrored = false,
}) {
  const { paths, bounds } = getStill(figureId);

  return (
    <PictogramFrame bounds={bounds} width={width} height={height} isMirrored={isMirrored}>
      {getLayers(paths, color).map(({ name, attributes }) => (
        <Path key={name} d={paths[name]} {...attributes} />
      ))}
    </PictogramFrame>
  );
});
