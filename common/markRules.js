const MIN_MARKS = 2;
export const MAX_MARKS = 64;
export const TOO_MANY_MARKS = `A lens map holds at most ${MAX_MARKS} marks.`;

export function sortMarks(marks) {
  return [...marks].sort((a, b) => a.position - b.position);
}

// Gives null for a sound set of marks, in any order. Otherwise it gives
// { message } and, where one mark is to blame, { mark }.
export function findMarkFault(marks, describe = describeByPosition) {
  if (marks.length < MIN_MARKS) {
    return { message: `A lens map needs at least ${MIN_MARKS} marks.` };
  }
  if (marks.length > MAX_MARKS) {
    return { message: TOO_MANY_MARKS };
  }

  const sorted = sortMarks(marks);
  const twin = sorted.find(
    (mark, index) => mark.position === sorted[index - 1]?.position,
  );
  if (twin) {
    return {
      mark: twin,
      message: `Each mark needs its own position. Check ${describe(twin)}.`,
    };
  }

  const stray = findStrayMark(sorted);
  if (stray) {
    return {
      mark: stray,
      message: `Values must change in one direction. Check ${describe(stray)}.`,
    };
  }
  return null;
}

function describeByPosition(mark) {
  return `the mark at position ${mark.position}`;
}

// In 2, 3, 40, 5, 6 the direction turns at 5, but the slip of the finger is 40:
// the mark without which the rest are in order.
function findStrayMark(sorted) {
  const turn = findTurn(sorted);
  if (!turn) return null;
  const restIsInOrder = (mark) => !findTurn(sorted.filter((m) => m !== mark));
  return [turn, ...sorted].find(restIsInOrder) ?? turn;
}

function findTurn(sorted) {
  const rising = sorted[1]?.value > sorted[0].value;
  return sorted.slice(1).find(({ value }, index) => {
    const before = sorted[index].value;
    return rising ? value <= before : value >= before;
  });
}
