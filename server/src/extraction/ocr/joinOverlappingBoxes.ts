import {getEnclosingBox, rotateBox, type TextBox} from '../text/textBox.ts';

// Distances are in multiples of the lower box's height.
const MIN_OVERLAP = 0.2;
const MAX_VERTICAL_OFFSET = 0.3;
const MAX_HEIGHT = 1.6;
/** In radians. */
const MAX_ANGLE_DIFFERENCE = 0.15;

function isOverlappingOnLine(first: TextBox, second: TextBox): boolean {
  if (Math.abs(first.angle - second.angle) > MAX_ANGLE_DIFFERENCE) {
    return false;
  }
  const [uprightFirst, uprightSecond] = [
    rotateBox(first, -first.angle),
    rotateBox(second, -first.angle),
  ];
  const height = Math.min(first.height, second.height);
  const overlap =
    (first.width + second.width) / 2 - Math.abs(uprightFirst.centerX - uprightSecond.centerX);
  return (
    overlap > MIN_OVERLAP * height &&
    Math.abs(uprightFirst.centerY - uprightSecond.centerY) < MAX_VERTICAL_OFFSET * height &&
    Math.max(first.height, second.height) < MAX_HEIGHT * height
  );
}

/** Joins neighbours on one line whose margins overlap, where a character would be read twice. */
export function joinOverlappingBoxes(boxes: TextBox[]): TextBox[] {
  let joinedBoxes: TextBox[] = [];
  for (const box of boxes.toSorted((first, second) => second.width - first.width)) {
    const neighbours = joinedBoxes.filter(other => isOverlappingOnLine(other, box));
    joinedBoxes = joinedBoxes.filter(other => !neighbours.includes(other));
    joinedBoxes.push(
      neighbours[0] ? getEnclosingBox([box, ...neighbours], neighbours[0].angle) : box,
    );
  }
  return joinedBoxes;
}
