import { PSM, type Word, type Worker } from "tesseract.js";

import { expandBox } from "../image/box";
import type { TextRegion } from "../image/extractTextRegion";
import { cropImage } from "../image/grayscaleImage";
import { renderForOcr, type RenderOptions } from "../image/renderForOcr";
import type { PageReading } from "../parsing/extractFields";
import { groupIntoCells, joinWords, toCellLine, type Cell, type CellLine } from "./cells";

interface OcrOptions extends RenderOptions {
  mode: PSM;
  /** The only characters that Tesseract may return. Without it, any. */
  allowedCharacters?: string;
}

// One block keeps each label on the same line as its amount.
const PAGE_OPTIONS: OcrOptions = {
  mode: PSM.SINGLE_BLOCK,
  blurSigma: 1.4,
  gamma: 2.5,
  widthFactor: 1.3,
  padding: 0,
};
/** Options that differ widely make different mistakes, which a vote can then remove. */
const CELL_OPTIONS: OcrOptions[] = [
  { mode: PSM.RAW_LINE, blurSigma: 1.4, gamma: 4, widthFactor: 1.15, padding: 4 },
  { mode: PSM.SINGLE_LINE, blurSigma: 0.8, gamma: 1.2, widthFactor: 1.3, padding: 12 },
  { mode: PSM.SINGLE_LINE, blurSigma: 1.9, gamma: 3, widthFactor: 1.5, padding: 12 },
  { mode: PSM.SINGLE_LINE, blurSigma: 1.1, gamma: 5, widthFactor: 1, padding: 12 },
  { mode: PSM.RAW_LINE, blurSigma: 1.4, gamma: 2.5, widthFactor: 1.3, padding: 11 },
];

/** A cell with this confidence is not read again. */
const RELIABLE_CONFIDENCE = 0.92;
/** An amount in which a digit was read as another character, such as "£.70" or "50.4%". */
const GARBLED_AMOUNT = /^(?:[^\d$ -]\d*\.\d\d|\d+\.(?:\d[^\d ]|[^\d ]\d))$/;
const AMOUNT_CHARACTERS = "0123456789.,$-";
// The margins around a cell, as multiples of the glyph height.
const HORIZONTAL_MARGIN = 0.5;
const VERTICAL_MARGIN = 0.1;

export async function recognizePage(
  worker: Worker,
  region: TextRegion,
): Promise<PageReading<CellLine>> {
  const wordsByLine = await recognizeWords(worker, region, PAGE_OPTIONS);
  return {
    lines: wordsByLine.map((words) => toCellLine(groupIntoCells(words, region.glyphHeight))),
    lineReaders: CELL_OPTIONS.map((options) => (line) => rereadLine(worker, region, line, options)),
  };
}

async function rereadLine(
  worker: Worker,
  region: TextRegion,
  line: CellLine,
  options: OcrOptions,
): Promise<CellLine> {
  const cells: Cell[] = [];
  for (const cell of line.cells) {
    const needsReread = cell.confidence < RELIABLE_CONFIDENCE && cell.text.length > 1;
    cells.push(needsReread ? await rereadCell(worker, region, cell, options) : cell);
  }
  return toCellLine(cells);
}

async function rereadCell(
  worker: Worker,
  { image, glyphHeight }: TextRegion,
  { text, box }: Cell,
  options: OcrOptions,
): Promise<Cell> {
  const margins = { x: glyphHeight * HORIZONTAL_MARGIN, y: glyphHeight * VERTICAL_MARGIN };
  const cellRegion = { image: await cropImage(image, expandBox(box, margins, image)), glyphHeight };
  const allowedCharacters = GARBLED_AMOUNT.test(text) ? AMOUNT_CHARACTERS : undefined;
  const words = await recognizeWords(worker, cellRegion, { ...options, allowedCharacters });
  return { ...joinWords(words.flat()), box };
}

/** Returns the words of each line, with boxes in the pixels of `region`. */
async function recognizeWords(
  worker: Worker,
  region: TextRegion,
  options: OcrOptions,
): Promise<Cell[][]> {
  const { png, scale } = await renderForOcr(region, options);
  await worker.setParameters({
    tessedit_pageseg_mode: options.mode,
    tessedit_char_whitelist: options.allowedCharacters ?? "",
  });
  const { data } = await worker.recognize(png, {}, { blocks: true, text: false });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ words }) => words.map((word) => toCell(word, scale, options)));
}

function toCell(word: Word, scale: number, { widthFactor, padding }: RenderOptions): Cell {
  const box = {
    left: (word.bbox.x0 - padding) / (scale * widthFactor),
    right: (word.bbox.x1 - padding) / (scale * widthFactor),
    top: (word.bbox.y0 - padding) / scale,
    bottom: (word.bbox.y1 - padding) / scale,
  };
  return { text: word.text, confidence: word.confidence / 100, box };
}
