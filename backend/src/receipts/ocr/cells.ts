import { getBoundingBox, getHeight, type Box } from "../image/box";
import type { TextLine } from "../parsing/candidates";

/** A run of words in one column of a line, such as a label or its amount. */
export interface Cell extends TextLine {
  box: Box;
}

export interface CellLine extends TextLine {
  cells: readonly Cell[];
}

// Widths are multiples of the text height.
const SPACE_WIDTH = 0.8;
const MIN_COLUMN_GAP = 2 * SPACE_WIDTH;

/** Merges the `words` of a line, except across the gaps between columns. */
export function groupIntoCells(words: readonly Cell[], glyphHeight: number): Cell[] {
  const cells: Cell[] = [];
  for (const word of words) {
    const cell = cells.at(-1);
    if (cell && !hasColumnGap(cell.box, word.box, glyphHeight)) {
      const box = getBoundingBox([cell.box, word.box]);
      cells[cells.length - 1] = { ...joinWords([cell, word]), box };
    } else {
      cells.push(word);
    }
  }
  return cells;
}

/** Joins `cells` with two or more spaces, in proportion to each gap. */
export function toCellLine(cells: readonly Cell[]): CellLine {
  const texts = cells.map(({ text, box }, index) => {
    const gap = box.left - (cells[index - 1]?.box.right ?? box.left);
    const spaceCount = gap / (Math.max(1, getHeight(box)) * SPACE_WIDTH);
    return " ".repeat(Math.max(2, spaceCount)) + text;
  });
  return { text: texts.join("").trim(), confidence: getMeanConfidence(cells), cells };
}

export function joinWords(words: readonly TextLine[]): TextLine {
  return { text: words.map(({ text }) => text).join(" "), confidence: getMeanConfidence(words) };
}

function hasColumnGap(leftBox: Box, rightBox: Box, glyphHeight: number): boolean {
  const textHeight = Math.max(glyphHeight, Math.min(getHeight(leftBox), getHeight(rightBox)));
  return rightBox.left - leftBox.right >= textHeight * MIN_COLUMN_GAP;
}

/** Weighted by length, so that a stray mark counts for little. */
function getMeanConfidence(parts: readonly TextLine[]): number {
  const length = parts.reduce((sum, { text }) => sum + text.length, 0);
  const weightedSum = parts.reduce((sum, part) => sum + part.text.length * part.confidence, 0);
  return weightedSum / Math.max(1, length);
}
