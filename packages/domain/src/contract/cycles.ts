import { z } from 'zod';
import {
  clientIdSchema,
  countSchema,
  createTextSchema,
  dateSchema,
  entityIdSchema,
  timestampSchema,
} from '../model/primitives';
import { INCIDENT_REASONS, VISIT_KINDS } from '../model/visit';
import { ORDER_RESULTS } from '../rules/order-result';
import { createListParameterSchema, createPageSchema, createPagingFields } from './http';

export const BILL_HISTORY_MONTHS = 12;

/** `GET /reports/cycles`: the cycles with orders in the caller's zones, by descending id. */
export const cycleListQuerySchema = z.object(createPagingFields(24));
export type CycleListQuery = z.infer<typeof cycleListQuerySchema>;
export const cyclePageSchema = createPageSchema(z.object({ id: entityIdSchema }));
export type CyclePage = z.infer<typeof cyclePageSchema>;

/** The query of `GET /reports/cycles/:cycle` and of its `orders.csv`. */
export const cycleFilterSchema = z.object({
  contractor: createListParameterSchema(entityIdSchema),
  zone: createListParameterSchema(entityIdSchema),
  courier: createListParameterSchema(entityIdSchema),
  result: createListParameterSchema(z.enum(ORDER_RESULTS)),
});
export type CycleFilter = z.infer<typeof cycleFilterSchema>;

/** The number of orders with each result, and their sum. */
export const resultTotalsSchema = z.object({
  total: countSchema,
  delivered_on_time: countSchema,
  delivered_late: countSchema,
  in_review: countSchema,
  proof_rejected: countSchema,
  not_delivered: countSchema,
  open: countSchema,
  cancelled: countSchema,
});
export type ResultTotals = z.infer<typeof resultTotalsSchema>;

const resultGroupSchema = z.object({
  id: entityIdSchema,
  /** A contractor's name is its id. */
  name: z.string(),
  totals: resultTotalsSchema,
});
export type ResultGroup = z.infer<typeof resultGroupSchema>;

/** `GET /reports/cycles/:cycle`. Each list is sorted by name and adds up to `totals`. */
export const cycleReportSchema = z.object({
  cycle: entityIdSchema,
  /** Null when no order matches the filters. */
  firstDueDate: dateSchema.nullable(),
  lastDueDate: dateSchema.nullable(),
  totals: resultTotalsSchema,
  contractors: z.array(resultGroupSchema),
  zones: z.array(resultGroupSchema),
  couriers: z.array(resultGroupSchema),
});
export type CycleReport = z.infer<typeof cycleReportSchema>;

/** An order with its result. Where a visit decides the result, the facts are that visit's. */
export const billSchema = z.object({
  orderId: entityIdSchema,
  receiptNumber: z.string(),
  cycle: entityIdSchema.nullable(),
  result: z.enum(ORDER_RESULTS),
  dueDate: dateSchema,
  customerId: entityIdSchema,
  accountNumber: z.string().nullable(),
  customerName: z.string(),
  address: z.string(),
  contractorId: entityIdSchema,
  zoneId: entityIdSchema,
  zoneName: z.string(),
  courierId: entityIdSchema,
  courierName: z.string(),
  /** The visit's fields are null for an open or a cancelled order. */
  visitId: clientIdSchema.nullable(),
  visitKind: z.enum(VISIT_KINDS).nullable(),
  visitedAt: timestampSchema.nullable(),
  /** The date of `visitedAt` in the company's time zone. */
  visitDate: dateSchema.nullable(),
  incidentReason: z.enum(INCIDENT_REASONS).nullable(),
});
export type Bill = z.infer<typeof billSchema>;

/** `GET /reports/cycles/:cycle/orders`, by zone and then by receipt number. */
export const cycleOrderQuerySchema = cycleFilterSchema.extend(createPagingFields(100));
export const billPageSchema = createPageSchema(billSchema);

/** `GET /reports/bills`. `customer` is an exact account number or customer id. */
export const customerBillsQuerySchema = z.object({ customer: createTextSchema(1, 128) });

export const customerBillsSchema = z.object({
  id: entityIdSchema,
  name: z.string(),
  address: z.string(),
  accountNumber: z.string().nullable(),
  /** Those due in the last `BILL_HISTORY_MONTHS` months or later, newest first. */
  bills: z.array(billSchema),
});
export type CustomerBills = z.infer<typeof customerBillsSchema>;

/** `items` is empty when no customer matches. Several customers can share an account number. */
export const customerBillsListSchema = z.object({ items: z.array(customerBillsSchema) });
