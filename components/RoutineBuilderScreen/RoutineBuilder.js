import { MAX_ROUTINE_ITEM_COUNT } from "../../constants/limits";
import { countItems, getFormat, getMaxItemCount } from "../../domain/blocks";
import { findExceededLimit } from "../../domain/draft/blocks";
import { replaceEntry } from "../../domain/draft/keys";
import { useRoutineBuilder } from "../../hooks/RoutineBuilderScreen/useRoutineBuilder";
import { ExercisePicker } from "../ExercisePickerScreen/ExercisePicker";
import { START_FOCUS_ID } from "../shared/OverviewLayout";
import { FormatChooser } from "./FormatChooser";
import { RoutineOverview } from "./overview/RoutineOverview";
import { StepScreen } from "./steps/StepScreen";

function BlockPicker({ builder }) {
  const { draft, block } = builder;
  const otherItemCount = countItems(draft.blocks) - block.items.length;
  const findLimit = (items) =>
    findExceededLimit(replaceEntry(draft.blocks, block.key, () => ({ ...block, items })));

  return (
    <ExercisePicker
      initialItems={block.items}
      initialTabId={builder.pickerTabId}
      maxCount={Math.min(getMaxItemCount(block), MAX_ROUTINE_ITEM_COUNT - otherItemCount)}
      findLimit={findLimit}
      onDone={builder.closePicker}
      onBack={builder.leavePicker}
    />
  );
}

export function RoutineBuilder(props) {
  const builder = useRoutineBuilder({ ...props, defaultFocusId: START_FOCUS_ID });

  switch (builder.view.name) {
    case "picker":
      return <BlockPicker builder={builder} />;
    case "format":
      return (
        <FormatChooser format={getFormat(builder.block)} onChoose={builder.closeFormatChooser} />
      );
    case "step":
      return <StepScreen builder={builder} />;
    default:
      return <RoutineOverview builder={builder} />;
  }
}
