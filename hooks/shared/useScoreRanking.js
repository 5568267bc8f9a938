import { useMemo } from "react";
import { useHistory } from "../../context/userData";
import { rankScores } from "../../domain/scores";

export function useScoreRanking() {
  const history = useHistory();
  return useMemo(() => rankScores(history), [history]);
}
