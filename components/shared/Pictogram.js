import { memo } from "react";
import { Path } from "react-native-svg";
import { getFigure } from "../../domain/figures";
import { getLayers } from "../../domain/figures/layers";
import { PictogramFrame } from "./PictogramFrame";

/** The key pose of an exercise, in a square of `size` pixels. */
export const Pictogram = memo(function Pictogram({ exerciseId, size, color, isMirrored = false }) {
  const figure = getFigure(exerciseId);

  return (
    <PictogramFrame viewBox={figure.viewBox} size={size} isMirrored={isMirrored}>
      {getLayers(figure, color).map(({ name, attributes }) => (
        <Path key={name} d={figure.stillPaths[name]} {...attributes} />
      ))}
    </PictogramFrame>
  );
});
