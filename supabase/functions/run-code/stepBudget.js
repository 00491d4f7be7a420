// QuickJS asks whether to stop once in 10,000 steps. Counting those gives an ordinary answer the same score
// on a busy server as on an idle one. The clock is only for long loops whose steps are slow.
const CHECKS_IN_ALL = 2000;
const CHECKS_ALWAYS_GIVEN = 10;
const MS_IN_ALL = 800;

/**
 * Shares a program's running time among its calls. Each may use half of what is left, so an endless loop
 * in one test case leaves time for the others. Returns a function that starts the next call's turn.
 */
export function stepBudget() {
  const deadline = Date.now() + MS_IN_ALL;
  let checksLeft = CHECKS_IN_ALL;
  return () => {
    const allowed = checksLeft / 2;
    let used = 0;
    const turn = {
      isOver: false,
      shouldStop() {
        used += 1;
        checksLeft -= 1;
        turn.isOver = used > CHECKS_ALWAYS_GIVEN && (used > allowed || Date.now() > deadline);
        return turn.isOver;
      },
    };
    return turn;
  };
}
