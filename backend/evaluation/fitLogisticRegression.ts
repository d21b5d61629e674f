const ITERATION_COUNT = 12;
/** Only keeps the weights finite, because the features are not standardized. */
const L2_PENALTY = 0.05;

export interface LabelledRow {
  values: number[];
  isPositive: boolean;
}

/** Gauss-Jordan elimination. A positive definite `matrix` needs no pivoting. */
function solveLinearSystem(matrix: number[][], rightSide: number[]): number[] {
  let rows = matrix.map((row, index) => [...row, rightSide[index]!]);
  for (let pivot = 0; pivot < rows.length; pivot++) {
    const pivotRow = rows[pivot]!.map((value) => value / rows[pivot]![pivot]!);
    rows = rows.map((row, index) =>
      index === pivot
        ? pivotRow
        : row.map((value, column) => value - row[pivot]! * pivotRow[column]!),
    );
  }
  return rows.map((row) => row.at(-1)!);
}

/** Returns one weight per value, by Newton's method. */
export function fitLogisticRegression(rows: LabelledRow[]): number[] {
  let weights = rows[0]!.values.map(() => 0);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradient = weights.map((weight) => L2_PENALTY * weight);
    const hessian = weights.map((_, row) =>
      weights.map((_, column) => (row === column ? L2_PENALTY : 0)),
    );
    for (const { values, isPositive } of rows) {
      const logOdds = values.reduce((sum, value, index) => sum + value * weights[index]!, 0);
      const probability = 1 / (1 + Math.exp(-logOdds));
      for (const [row, rowValue] of values.entries()) {
        gradient[row]! += (probability - Number(isPositive)) * rowValue;
        for (const [column, columnValue] of values.entries()) {
          hessian[row]![column]! += probability * (1 - probability) * rowValue * columnValue;
        }
      }
    }
    const changes = solveLinearSystem(hessian, gradient);
    weights = weights.map((weight, index) => weight - changes[index]!);
  }
  return weights;
}
