import sharp from "sharp";

export interface ReceiptLayout {
  /** One printed line per text line. "|" separates a left-aligned from a right-aligned column. */
  text: string;
  paper: keyof typeof PAPER_STYLES;
}

const PAPER_STYLES = {
  tillRoll: { width: 640, font: "DejaVu Sans Mono, Menlo, monospace", anchor: "middle" },
  invoice: { width: 1_100, font: "Helvetica, Arial, sans-serif", anchor: "start" },
} as const;
const MARGIN = 48;
const LINE_HEIGHT = 36;

/** Returns a PNG of `layout`, as a flatbed scanner would produce it. */
export function renderReceipt({ text, paper }: ReceiptLayout): Promise<Buffer> {
  const { width, font, anchor } = PAPER_STYLES[paper];
  const xByAnchor = { start: MARGIN, middle: width / 2, end: width - MARGIN };
  const lines = text.trim().split("\n");
  const elements = lines.flatMap((line, lineIndex) => {
    const columns = line.split("|");
    const anchors = columns.length === 1 ? [anchor] : (["start", "end"] as const);
    const y = MARGIN + (lineIndex + 1) * LINE_HEIGHT;
    const style = lineIndex === 0 ? "font-size:32px;font-weight:bold" : "font-size:24px";
    return anchors.map(
      (columnAnchor, columnIndex) =>
        `<text x="${xByAnchor[columnAnchor]}" y="${y}" text-anchor="${columnAnchor}" style="${style}"><![CDATA[${columns[columnIndex]}]]></text>`,
    );
  });
  const height = lines.length * LINE_HEIGHT + MARGIN * 3;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="${font}">${elements.join("")}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "white" }).png().toBuffer();
}

/** Returns a JPEG of `scan` lying tilted on a wooden table, with a shadow across it. */
export async function renderPhoto(scan: Buffer, tiltDegrees: number): Promise<Buffer> {
  const { data: paper, info } = await sharp(scan)
    .ensureAlpha()
    .rotate(tiltDegrees, { background: "transparent" })
    .png()
    .toBuffer({ resolveWithObject: true });
  const svgTag = `<svg xmlns="http://www.w3.org/2000/svg" width="${info.width + 500}" height="${info.height + 400}">`;
  const table = `${svgTag}
    <filter id="grain"><feTurbulence baseFrequency="0.01 0.15" numOctaves="2"/></filter>
    <rect width="100%" height="100%" fill="#6b4423"/>
    <rect width="100%" height="100%" filter="url(#grain)"/></svg>`;
  const shadow = `${svgTag}
    <linearGradient id="shadow" y2="1"><stop offset="0.4" stop-opacity="0.1"/><stop offset="0.6" stop-opacity="0.6"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#shadow)"/></svg>`;
  return sharp(Buffer.from(table))
    .composite([{ input: paper }, { input: Buffer.from(shadow) }])
    .jpeg({ quality: 75 })
    .toBuffer();
}

/** Returns `scan` enlarged, with its print broken into separate dots by a white grid. */
export function renderDotMatrix(scan: Buffer): Promise<Buffer> {
  const gridTile = `<svg xmlns="http://www.w3.org/2000/svg" width="6" height="6">
    <path d="M0 5H5V0" fill="none" stroke="white" stroke-width="2"/></svg>`;
  return sharp(scan)
    .resize(1_920)
    .composite([{ input: Buffer.from(gridTile), tile: true }])
    .png()
    .toBuffer();
}
