export const review = {
  count: {
    pending_one: '{{total}} waiting',
    pending_other: '{{total}} waiting',
    decided_one: '{{total}} decided',
    decided_other: '{{total}} decided',
  },
  kind: { label: 'Kind', all: 'All', delivery: 'Deliveries', incident: 'Incidents' },
  state: { label: 'Show', pending: 'Waiting', decided: 'Decided' },
  sortOrder: { pending: 'Oldest first', decided: 'Newest first' },
  filter: { reason: 'Reason', courier: 'Courier', zone: 'Zone', clear: 'Clear filters' },
  loadFailed: 'Review could not be loaded',
  empty: {
    pending: {
      title: 'Nothing to review',
      message: 'Incidents, and deliveries that need a second look, appear here as they arrive.',
    },
    decided: {
      title: 'No decisions yet',
      message: 'What supervisors accept or reject stays here.',
    },
    filtered: {
      title: 'Nothing for these filters',
      message: 'Clear the filters to see everything.',
    },
  },
  card: {
    fromAddress: '{{distance}} from address',
    rescheduledTo: 'Rescheduled to {{date}}',
    orderRejected: 'Order rejected',
    acceptLabel: 'Accept: {{name}}',
    rejectLabel: 'Reject: {{name}}',
  },
  selection: {
    start: 'Select incidents',
    selectAll: 'Select all ({{total}})',
    selectNone: 'Select none',
    accept_zero: 'Accept',
    accept_one: 'Accept {{count}} incident',
    accept_other: 'Accept {{count}} incidents',
  },
  accepted: {
    delivery_one: 'Delivery accepted',
    delivery_other: '{{count}} deliveries accepted',
    incident_one: 'Incident accepted',
    incident_other: '{{count}} incidents accepted',
  },
  rejected: { delivery: 'Delivery rejected', incident: 'Incident rejected' },
  rejection: {
    title: { delivery: 'Reject this delivery?', incident: 'Reject this incident?' },
    message: '{{courierName}} receives your comment about receipt {{receiptNumber}}.',
    comment: 'Comment',
    commentRequired: 'Say why you are rejecting it',
    reopen: 'Also reopen the order',
  },
  detail: {
    loadFailed: 'This record could not be loaded',
    reasons: 'Why it was sent to review',
    recordedBy: 'Recorded by',
    orderStatus: 'Order status',
    openOrder: 'View order',
  },
  map: {
    description: 'Map of {{address}} and the captured point',
    address: 'Address',
    capturedPoint: 'Captured point',
  },
  explanation: {
    outside_zone_polygon: 'The receipt was scanned outside the {{zone}} zone.',
    customer_distance_exceeded:
      'It was scanned {{distance}} from the address. The limit is {{limit}}.',
    late_location_fix: 'The position was taken {{delay}} after the scan. The limit is {{limit}}.',
    biometric_unavailable:
      'The order is high value, and the phone could not check the courier’s fingerprint or face.',
    order_conflict: 'The order was reassigned or changed before this visit reached the server.',
    mock_location: 'The phone reported that an app supplied the position instead of the GPS.',
    clockAhead:
      'The phone’s clock was {{skew}} ahead, so the recorded time may be wrong. The limit is {{limit}}.',
    clockBehind:
      'The phone’s clock was {{skew}} behind, so the recorded time may be wrong. The limit is {{limit}}.',
    speed_threshold_exceeded:
      'Two consecutive deliveries were {{distance}} and {{elapsed}} apart, which means travelling at {{speed}} km/h. The limit is {{limit}} km/h.',
    repeated_scan_location:
      '{{scanCount}} receipts were scanned from one spot, for addresses spread over {{spread}}.',
  },
  conflict: {
    delivered: 'Accepting marks the order delivered and credits {{name}}.',
    rejected: 'Accepting closes the order as rejected and credits the visit to {{name}}.',
    rescheduled: 'Accepting reschedules the order and credits the visit to {{name}}.',
    closed: 'The order is already closed, so accepting does not change it.',
  },
} as const;
