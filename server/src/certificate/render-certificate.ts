import { arrayBuffer } from 'node:stream/consumers';
import { LOGO, type Delivery, type Language } from '@constancia/domain';
import PDFDocument from 'pdfkit';
import type { CertificateData } from './certificate-data';
import {
  formatTimestamp,
  listCustomerFields,
  listDeliveryFields,
  listReviewFields,
} from './certificate-fields';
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
const VERDICT_BOX = createRowBox(HEADER_HEIGHT + 14, 48);
const FOOTER_TOP = PAGE.height - 46;

type Verdict = keyof CertificateText['verdict'];

const TONE_BY_VERDICT: Record<Verdict, keyof typeof TONES> = {
  delivered: 'success',
  pending: 'warning',
  rejected: 'danger',
  not_applied: 'danger',
  reopened: 'danger',
};
/** Drawn around the origin, so that the verdict also shows on a monochrome printout. */
const ICON_PATH_BY_TONE = {
  success: 'M-5 0.5L-1.5 4L5 -3.5',
  warning: 'M0 -5.5V0.5L4 3',
  danger: 'M-4 -4L4 4M4 -4L-4 4',
};

function getVerdict({ outcomeState, reviewState }: Delivery): Verdict {
  if (outcomeState !== 'applied') return outcomeState;
  return reviewState === 'pending' || reviewState === 'rejected' ? reviewState : 'delivered';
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
  { order }: CertificateData,
  text: CertificateText,
): void {
  document.rect(0, 0, PAGE.width, HEADER_HEIGHT).fill(COLORS.navy);
  drawLogo(document);
  const titleBox = { x: 82, y: 22, width: 250, height: 26 };
  const receiptBox = { x: PAGE.width - PAGE.margin - 210, y: 26, width: 210, height: 28 };
  const primaryStyle = { font: 'bold', color: COLORS.onNavy } as const;
  const secondaryStyle = { size: 9.5, color: COLORS.onNavySecondary };
  drawText(document, text.title, titleBox, { ...primaryStyle, size: 21 });
  drawText(document, text.subtitle, { ...titleBox, y: 49 }, secondaryStyle);
  drawText(document, text.receipt, receiptBox, { ...secondaryStyle, align: 'right' });
  const numberStyle = { ...primaryStyle, size: 16, align: 'right' } as const;
  drawText(document, order.receiptNumber, { ...receiptBox, y: 41 }, numberStyle);
}

function drawVerdict(
  document: PDFKit.PDFDocument,
  data: CertificateData,
  text: CertificateText,
): void {
  const verdict = getVerdict(data.delivery);
  const toneName = TONE_BY_VERDICT[verdict];
  const { text: color, fill } = TONES[toneName];
  const { x, y, width, height } = VERDICT_BOX;
  document.roundedRect(x, y, width, height, 8).fill(fill);
  document
    .save()
    .translate(x + 26, y + height / 2)
    .lineWidth(2);
  document.circle(0, 0, 12).fill(color).path(ICON_PATH_BY_TONE[toneName]).stroke(fill).restore();

  const detail =
    verdict === 'delivered'
      ? formatTimestamp(data.delivery.capturedAt, data, text, 'long')
      : text.verdictDetail[verdict];
  const textBox = { x: x + 48, y: y + 8, width: width - 60, height: 17 };
  drawText(document, text.verdict[verdict], textBox, { size: 13.5, font: 'bold', color });
  drawText(document, detail, { ...textBox, y: y + 27 }, { size: 9.5, color });
}

function drawFooter(
  document: PDFKit.PDFDocument,
  data: CertificateData,
  text: CertificateText,
): void {
  const issuedAt = formatTimestamp(data.issuedAt, data, text);
  const lines = [
    `${text.deliverySection}: ${data.delivery.id} · ${text.order}: ${data.order.id}`,
    `${text.issued}: ${issuedAt} · ${text.timeZone}: ${data.timeZone}`,
  ];
  document.rect(PAGE.margin, FOOTER_TOP, CONTENT_WIDTH, 0.6).fill(COLORS.border);
  for (const [index, line] of lines.entries()) {
    const box = createRowBox(FOOTER_TOP + 6 + index * 11, 10);
    drawText(document, line, box, { ...LABEL_STYLE, size: 7.5 });
  }
}

/** Returns a one-page PDF. The evidence takes the height that the text leaves. */
export function renderCertificate(data: CertificateData, language: Language): Promise<ArrayBuffer> {
  const text = CERTIFICATE_TEXTS[language];
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: FONTS.regular,
    lang: text.locale,
    displayTitle: true,
    info: {
      Title: `${text.title} ${data.order.receiptNumber}`,
      Creator: 'Constancia',
      CreationDate: new Date(data.issuedAt),
    },
  });
  document.lineCap('round').lineJoin('round');
  drawHeader(document, data, text);
  drawVerdict(document, data, text);
  let top = VERDICT_BOX.y + VERDICT_BOX.height + 8;
  top = drawSection(document, top, text.customerSection, listCustomerFields(data, text));
  top = drawSection(document, top, text.deliverySection, listDeliveryFields(data, text));
  top = drawSection(document, top, text.reviewSection, listReviewFields(data, text));
  top = drawSection(document, top, text.evidenceSection, []);
  drawEvidence(document, data, createRowBox(top, FOOTER_TOP - top - 8), text);
  drawFooter(document, data, text);
  document.end();
  return arrayBuffer(document);
}
