import { buildStrokePath, getEvidenceMimeType, type Signature } from '@constancia/domain';
import sharp from 'sharp';
import type { CertificateData, CertificateFile } from './certificate-data';
import type { CertificateText } from './certificate-text';
import { COLORS, createRowBox, drawText, LABEL_STYLE, TONES, type Box } from './page-layout';

const TILE_GAP = 8;
const TILE_RADIUS = 6;
const MAX_TILE_HEIGHT = 164;
const EMPTY_TILE_HEIGHT = 56;
const CAPTION_HEIGHT = 22;
const CHECKSUM_ROW_HEIGHT = 11;
const CHECKSUM_LABEL_WIDTH = 48;
const SIGNATURE_PADDING = 6;
const SIGNATURE_LINE_WIDTH = 1.1;
/** About 300 dpi at the printed size, and small enough to share over a phone's connection. */
const PHOTO_SIZE_PX = 720;

interface Tile {
  label: string;
  /** Undefined when the visit has no such file. */
  file: CertificateFile | undefined;
  absenceText: string;
}

function isPhoto({ path }: CertificateFile): boolean {
  return getEvidenceMimeType(path) === 'image/jpeg';
}

function resizePhoto(content: Uint8Array): Promise<Buffer> {
  return sharp(content, { failOn: 'error', autoOrient: true })
    .resize(PHOTO_SIZE_PX, PHOTO_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

function drawSignature(document: PDFKit.PDFDocument, signature: Signature, box: Box): void {
  const scale = Math.min(
    (box.width - 2 * SIGNATURE_PADDING) / signature.width,
    (box.height - 2 * SIGNATURE_PADDING) / signature.height,
  );
  document
    .translate(box.x + box.width / 2, box.y + box.height / 2)
    .scale(scale)
    .translate(-signature.width / 2, -signature.height / 2)
    .lineWidth(SIGNATURE_LINE_WIDTH / scale)
    .lineCap('round')
    .lineJoin('round');
  for (const stroke of signature.strokes)
    document.path(buildStrokePath(stroke)).stroke(COLORS.navy);
}

async function drawTile(
  document: PDFKit.PDFDocument,
  { label, file, absenceText }: Tile,
  box: Box,
  text: CertificateText,
): Promise<void> {
  const { x, y, width, height } = box;
  const traceOutline = (): PDFKit.PDFDocument =>
    document.roundedRect(x, y, width, height, TILE_RADIUS);
  traceOutline().fill(COLORS.surface);
  document.save();
  traceOutline().clip();
  if (file?.content && isPhoto(file)) {
    const photo = await resizePhoto(file.content);
    document.image(photo, x, y, { fit: [width, height], align: 'center', valign: 'center' });
  } else if (file?.content) {
    // The checksum shows that this is the content that was validated at upload.
    drawSignature(document, JSON.parse(new TextDecoder().decode(file.content)), box);
  } else {
    const fileState = file?.sha256 ? text.fileMissing : text.notUploaded;
    const messageBox = { ...box, y: y + height / 2 - 6, height: 12 };
    const color = file ? TONES.warning.text : COLORS.secondaryText;
    const style = { size: 9, font: 'medium', align: 'center', color } as const;
    drawText(document, file ? fileState : absenceText, messageBox, style);
  }
  document.restore().lineWidth(0.6);
  traceOutline().stroke(COLORS.border);
  const captionBox = { ...box, y: y + height + 4, height: CAPTION_HEIGHT };
  if (file) drawText(document, label, captionBox, { ...LABEL_STYLE, align: 'center' });
}

function drawChecksums(
  document: PDFKit.PDFDocument,
  tiles: Tile[],
  top: number,
  text: CertificateText,
): void {
  drawText(document, text.checksums, createRowBox(top, CHECKSUM_ROW_HEIGHT), LABEL_STYLE);
  for (const [index, { label, file }] of tiles.entries()) {
    const box = createRowBox(top + (index + 1) * CHECKSUM_ROW_HEIGHT + 1, CHECKSUM_ROW_HEIGHT);
    const valueBox = { ...box, x: box.x + CHECKSUM_LABEL_WIDTH };
    drawText(document, label, box, { size: 8, font: 'medium' });
    drawText(document, file?.sha256 ?? text.notUploaded, valueBox, { size: 8 });
  }
}

/** Draws the signature and the photos as large as `area` allows, above their checksums. */
export async function drawEvidence(
  document: PDFKit.PDFDocument,
  { visit, files }: CertificateData,
  area: Box,
  text: CertificateText,
): Promise<void> {
  const signature = files.find((file) => !isPhoto(file));
  const photos = files.filter(isPhoto);
  const tiles = (photos.length > 0 ? photos : [undefined]).map((file, index): Tile => {
    return { label: `${text.photo} ${index + 1}`, file, absenceText: text.noPhotos };
  });
  if (visit.kind === 'delivery') {
    tiles.unshift({ label: text.signature, file: signature, absenceText: text.noSignature });
  }
  const fileTiles = tiles.filter(({ file }) => file);
  const checksumsHeight = (fileTiles.length + 1) * CHECKSUM_ROW_HEIGHT;
  const hasContent = tiles.some(({ file }) => file?.content);
  const height = Math.min(
    hasContent ? MAX_TILE_HEIGHT : EMPTY_TILE_HEIGHT,
    area.height - CAPTION_HEIGHT - checksumsHeight,
  );
  const pitch = (area.width + TILE_GAP) / tiles.length;
  for (const [index, tile] of tiles.entries()) {
    const box = { x: area.x + index * pitch, y: area.y, width: pitch - TILE_GAP, height };
    await drawTile(document, tile, box, text);
  }
  if (fileTiles.length === 0) return;
  drawChecksums(document, fileTiles, area.y + height + CAPTION_HEIGHT, text);
}
