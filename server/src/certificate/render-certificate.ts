import { arrayBuffer } from 'node:stream/consumers';
import {
  getVisitResult,
  getVisitTime,
  LOGO,
  type Visit,
  type VisitResult,
} from '@constancia/domain';
import PDFDocument from 'pdfkit';
import type { CertificateData } from './certificate-data';
import { formatTimestamp, listCustomerFields, listVisitFields } from './certificate-fields';
import { CERTIFICATE_TEXTS, type CertificateText } from './certificate-text';
import { drawEvidence } from './draw-evidence';
import {
  COLORS,
  CONTENT_WIDTH,
  createRowBox,
  drawSection,
  drawText,
  FONTS,
  LABEL_STYLE,
  PAGE,
  TONES,
} from './page-layout';

const HEADER_HEIGHT = 84;
const LOGO_SCALE = 0.56;
const STATUS_BOX = createRowBox(HEADER_HEIGHT + 14, 48);
const FOOTER_TOP = PAGE.height - 46;
const REFERENCE_WIDTH = 120;

const TONE_BY_STATUS: Record<VisitResult, keyof typeof TONES> = {
  counted: 'success',
  in_review: 'warning',
  proof_rejected: 'danger',
  not_applied: 'danger',
  reopened: 'danger',
};
/** Centred on the origin. The icon conveys the status on a monochrome printout. */
const ICON_PATH_BY_TONE = {
  success: 'M-5 0.5L-1.5 4L5 -3.5',
  neutral: 'M0 -1V5.5M0 -5.5V-5.4',
  warning: 'M0 -5.5V0.5L4 3',
  danger: 'M-4 -4L4 4M4 -4L-4 4',
};

/** The visit's result, except that no counted record is certified while undecided or once rejected. */
function getCertificateStatus(visit: Visit): VisitResult {
  if (visit.reviewState === 'rejected') return 'proof_rejected';
  const result = getVisitResult(visit);
  // Every incident is reviewed as a routine, without a reason.
  const isUndecided = visit.reviewState === 'pending' && visit.reviewReasons.length > 0;
  return result === 'counted' && isUndecided ? 'in_review' : result;
}

function drawLogo(document: PDFKit.PDFDocument): void {
  document.save().translate(26, 14).scale(LOGO_SCALE).lineWidth(LOGO.checkStrokeWidth);
  const [startColor, endColor] = COLORS.flameGradient;
  const gradient = document.linearGradient(24, 12, 60, 88).stop(0, startColor).stop(1, endColor);
  document.path(LOGO.flamePath).fill(gradient);
  document.path(LOGO.checkPath).stroke(COLORS.navy).restore();
}

function drawHeader(
  document: PDFKit.PDFDocument,
  { visit, snapshot, companyName }: CertificateData,
  text: CertificateText,
): void {
  document.rect(0, 0, PAGE.width, HEADER_HEIGHT).fill(COLORS.navy);
  drawLogo(document);
  const titleBox = { x: 82, y: 22, width: 250, height: 26 };
  const receiptBox = { x: PAGE.width - PAGE.margin - 210, y: 26, width: 210, height: 28 };
  const primaryStyle = { font: 'bold', color: COLORS.onNavy } as const;
  const secondaryStyle = { size: 9.5, color: COLORS.onNavySecondary };
  drawText(document, text[visit.kind].title, titleBox, { ...primaryStyle, size: 21 });
  drawText(document, companyName ?? text.subtitle, { ...titleBox, y: 49 }, secondaryStyle);
  drawText(document, text.receipt, receiptBox, { ...secondaryStyle, align: 'right' });
  const numberStyle = { ...primaryStyle, size: 16, align: 'right' } as const;
  drawText(document, snapshot.receiptNumber, { ...receiptBox, y: 41 }, numberStyle);
}

function drawStatus(
  document: PDFKit.PDFDocument,
  data: CertificateData,
  text: CertificateText,
): void {
  const { visit } = data;
  const status = getCertificateStatus(visit);
  const isAttempt = visit.kind === 'incident' && (status === 'counted' || status === 'reopened');
  const toneName = isAttempt ? 'neutral' : TONE_BY_STATUS[status];
  const { text: color, fill } = TONES[toneName];
  const { x, y, width, height } = STATUS_BOX;
  document.roundedRect(x, y, width, height, 8).fill(fill);
  document
    .save()
    .translate(x + 26, y + height / 2)
    .lineWidth(2);
  document.circle(0, 0, 12).fill(color).path(ICON_PATH_BY_TONE[toneName]).stroke(fill).restore();

  const detail =
    status === 'counted'
      ? formatTimestamp(getVisitTime(visit), data, text, 'long')
      : text.statusDetail[status];
  const textBox = { x: x + 48, y: y + 8, width: width - 68 - REFERENCE_WIDTH, height: 17 };
  drawText(document, text[visit.kind].status[status], textBox, { size: 13.5, font: 'bold', color });
  drawText(document, detail, { ...textBox, y: y + 27 }, { size: 9.5, color });

  const referenceBox = {
    x: x + width - 14 - REFERENCE_WIDTH,
    y: y + 11,
    width: REFERENCE_WIDTH,
    height: 15,
  };
  const referenceStyle = { color, align: 'right' } as const;
  drawText(document, text.reference, referenceBox, { ...referenceStyle, size: 8 });
  drawText(
    document,
    data.reference,
    { ...referenceBox, y: y + 23 },
    { ...referenceStyle, size: 11, font: 'bold' },
  );
}

function drawFooter(
  document: PDFKit.PDFDocument,
  data: CertificateData,
  text: CertificateText,
): void {
  const { kind, id, orderId } = data.visit;
  const issuedAt = formatTimestamp(data.issuedAt, data, text);
  const lines = [
    `${text[kind].section}: ${id} · ${text.order}: ${orderId}`,
    `${text.issued}: ${issuedAt} · ${text.timeZone}: ${data.timeZone}`,
  ];
  document.rect(PAGE.margin, FOOTER_TOP, CONTENT_WIDTH, 0.6).fill(COLORS.border);
  for (const [index, line] of lines.entries()) {
    const box = createRowBox(FOOTER_TOP + 6 + index * 11, 10);
    drawText(document, line, box, { ...LABEL_STYLE, size: 7.5 });
  }
}

/**
 * Returns a one-page PDF for the customer, without review reasons or a supervisor's comment. The
 * evidence takes the height that the text leaves.
 */
export async function renderCertificate(data: CertificateData): Promise<ArrayBuffer> {
  const text = CERTIFICATE_TEXTS[data.language];
  const { title, section } = text[data.visit.kind];
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: FONTS.regular,
    lang: text.locale,
    displayTitle: true,
    info: {
      Title: `${title} ${data.snapshot.receiptNumber}`,
      Creator: 'Constancia',
      CreationDate: new Date(data.issuedAt),
    },
  });
  document.lineCap('round').lineJoin('round');
  drawHeader(document, data, text);
  drawStatus(document, data, text);
  let top = STATUS_BOX.y + STATUS_BOX.height + 8;
  top = drawSection(document, top, text.customerSection, listCustomerFields(data, text));
  if (data.snapshot.isReconstructed) {
    const style = { size: 8, color: TONES.warning.text };
    top += drawText(document, text.reconstructed, createRowBox(top, 20), style) + 6;
  }
  top = drawSection(document, top, section, listVisitFields(data, text));
  top = drawSection(document, top, text.evidenceSection, []);
  await drawEvidence(document, data, createRowBox(top, FOOTER_TOP - top - 8), text);
  drawFooter(document, data, text);
  document.end();
  return arrayBuffer(document);
}
