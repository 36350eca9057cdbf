import type { Signature } from '@constancia/domain';
import sharp from 'sharp';
import type { ApiClient } from './api-client';
import { CUSTOMER_POSITION, generateTestId } from './fixtures';

interface OrderReference {
  id: string;
  version: number;
  qrValue: string;
  updatedAt: string;
}

export function createDeliveryRequest(order: OrderReference, values: Record<string, unknown> = {}) {
  return {
    id: generateTestId('d'),
    orderId: order.id,
    version: order.version,
    scannedValue: order.qrValue,
    scanMethod: 'ring',
    capturedAt: order.updatedAt,
    ...CUSTOMER_POSITION,
    accuracyM: 8,
    receiverName: 'Rosa Huamán Torres',
    receiverRelation: 'holder',
    photoPaths: [],
    ...values,
  };
}

export function createIncidentRequest(order: OrderReference, values: Record<string, unknown> = {}) {
  return {
    id: generateTestId('i'),
    orderId: order.id,
    version: order.version,
    reason: 'refused',
    outcome: 'rejected',
    createdAt: order.updatedAt,
    ...values,
  };
}

export function createStatusRequest(order: OrderReference, status: string) {
  return { id: generateTestId('s'), status, version: order.version, occurredAt: order.updatedAt };
}

export const SIGNATURE_FIXTURE: Signature = {
  width: 350,
  height: 140,
  strokes: [
    [
      [40, 100],
      [70, 30],
      [110, 100],
      [180, 60],
      [300, 80],
    ],
  ],
};

export function createJpegFixture(background = 'tan', width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function createEvidenceForm(path: string, content: Uint8Array | string): FormData {
  const form = new FormData();
  form.append('path', path);
  form.append('file', new Blob([new Uint8Array(Buffer.from(content))]), path);
  return form;
}

export function reassignOrder(supervisor: { api: ApiClient }, orderId: string, courierId: string) {
  return supervisor.api.post(`/orders/${orderId}/assignment`, {
    id: generateTestId('a'),
    courierId,
  });
}

export function decideReview(
  supervisor: { api: ApiClient },
  visitId: string,
  decision: string,
  comment?: string,
  values: Record<string, unknown> = {},
) {
  return supervisor.api.post('/reviews', {
    id: generateTestId('r'),
    visitId,
    decision,
    comment,
    ...values,
  });
}

export function reportMistake(courier: { api: ApiClient }, visitId: string) {
  const reportedAt = new Date().toISOString();
  return courier.api.post('/mistakes', { id: generateTestId('m'), visitId, reportedAt });
}
