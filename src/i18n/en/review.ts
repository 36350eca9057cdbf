export const review = {
  pendingCount: '{{total}} waiting',
  kind: { label: 'Kind', all: 'All', delivery: 'Deliveries', incident: 'Incidents' },
  state: { label: 'Show', pending: 'Waiting', decided: 'Decided' },
  sortOrder: { pending: 'Oldest first', decided: 'Newest first', grouped: 'Most serious first' },
  updateList: 'Update list',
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
    analystOnly: 'Analyst only',
  },
  marker: {
    accepted: 'Accepted',
    rejected: 'Rejected',
    unsent: 'Not sent yet',
    removed: 'No longer waiting here',
  },
  group: {
    toggle: 'By group',
    count: {
      delivery_one: '{{total}} delivery',
      delivery_other: '{{total}} deliveries',
      incident_one: '{{total}} incident',
      incident_other: '{{total}} incidents',
    },
    map: 'Map of the group’s captured points',
    sample_one: 'The map shows {{count}} of them.',
    sample_other: 'The map shows {{count}} of them.',
    separate: 'Never accepted along with other groups',
    omitted: 'Not listed yet: {{total}} more. They appear as you decide these.',
    empty: 'Nothing left in this group',
    loadFailed: 'The group’s visits could not be loaded',
  },
  selection: {
    start: 'Select several',
    cancel: 'Cancel selection',
    selectAll: 'Select all ({{total}})',
    selectNone: 'Select none',
  },
  accepted: {
    delivery_one: 'Delivery accepted',
    delivery_other: '{{total}} deliveries accepted',
    incident_one: 'Incident accepted',
    incident_other: '{{total}} incidents accepted',
    visit: '{{total}} visits accepted',
  },
  rejected: {
    delivery_one: 'Delivery rejected',
    delivery_other: '{{total}} deliveries rejected',
    incident_one: 'Incident rejected',
    incident_other: '{{total}} incidents rejected',
    visit: '{{total}} visits rejected',
  },
  decision: {
    title: {
      accepted: {
        delivery_one: 'Accept this delivery?',
        delivery_other: 'Accept {{total}} deliveries?',
        incident_one: 'Accept this incident?',
        incident_other: 'Accept {{total}} incidents?',
        visit: 'Accept {{total}} visits?',
      },
      rejected: {
        delivery_one: 'Reject this delivery?',
        delivery_other: 'Reject {{total}} deliveries?',
        incident_one: 'Reject this incident?',
        incident_other: 'Reject {{total}} incidents?',
        visit: 'Reject {{total}} visits?',
      },
    },
    rejectionMessage: '{{courierName}} receives your comment about receipt {{receiptNumber}}.',
    bulkRejectionMessage: 'Each courier receives your comment.',
    changeMessage:
      'This changes the decision on receipt {{receiptNumber}}. The history keeps both.',
    comment: 'Comment',
    commentRequired: {
      accepted: 'Say why you are changing the decision',
      rejected: 'Say why you are rejecting it',
    },
    reopen_one: 'Also reopen the order',
    reopen_other: 'Also reopen the orders',
    reopenHint_one: 'It returns to the courier’s route.',
    reopenHint_other: 'They return to their routes, unless a later visit stands.',
    keepClosedHint_one: 'Otherwise the order keeps its status.',
    keepClosedHint_other: 'Otherwise the orders keep their status.',
    noneAcceptable: 'These cannot be accepted together',
    excluded: {
      separateCount_one:
        '{{total}} visit with an integrity signal is left out. Decide it on its own.',
      separateCount_other:
        '{{total}} visits with an integrity signal are left out. Decide each of their groups on its own.',
      analystOnlyCount_one: '{{total}} visit is left out, because only an analyst can accept it.',
      analystOnlyCount_other:
        '{{total}} visits are left out, because only an analyst can accept them.',
    },
  },
  position: {
    use_one: 'Use this position for the address',
    use_other: 'Use these positions for the addresses',
    useHint_one: 'Later deliveries are checked against the point where this receipt was scanned.',
    useHint_other:
      'For each delivery that is only far from its address and accurate to {{accuracy}}. Later deliveries are checked against that point.',
    verified: 'Verified position',
    fromThisDelivery: 'The address uses the position of this delivery.',
    ofThisAddress: 'An analyst placed this address where a receipt was delivered.',
    undo: 'Undo',
    undoTitle: 'Undo the verified position?',
    undoMessage: 'The address returns to the company’s coordinates. The delivery stays accepted.',
    undone: 'Verified position undone',
  },
  detail: {
    loadFailed: 'This record could not be loaded',
    reasons: 'Why it was sent to review',
    recordedBy: 'Recorded by',
    orderStatus: 'Order status',
    result: 'Result',
    account: 'Account',
    reconstructed: 'The customer’s details were reconstructed after the visit.',
    analystOnly: 'Only the company’s analyst can accept this.',
    decisions: 'Decisions',
    changeDecision: 'Change decision',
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
    low_accuracy: 'The position could be off by {{distance}}. The limit is {{limit}}.',
    unknownAccuracy: 'The phone did not report how accurate the position was.',
    evidence_missing:
      'A photo or the signature had not reached the server {{limit}} after the visit.',
    predates_order:
      'The visit is dated before the order existed, so its time is wrong and it does not count as on time.',
    courier_inactive: '{{name}} was no longer an active courier when the visit reached the server.',
    outside_session: 'It was recorded after the courier’s session had ended.',
    assignment_unknown:
      'The phone sent it again after the server lost data, and no record shows that the order was assigned to {{name}}.',
    follows_incident: 'The courier recorded an incident, and delivered the receipt afterwards.',
    code_unreadable:
      'The courier could not scan the code. Check that the photo shows this receipt.',
    required_proof_missing: 'The delivery lacks proof that the company requires for this order.',
    missingProof: {
      signature: 'It has no signature.',
      photo: 'It has no photo.',
      receiver_document: 'It has no ID number of the receiver.',
    },
    late_confirmation: 'The courier confirmed it more than {{limit}} after the scan.',
    mistake_reported:
      '{{name}} says that this delivery was recorded by mistake. Reject it to reopen the order.',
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
    mistake: 'Accepting makes it count again.',
    cancelled: 'The company has cancelled this receipt.',
    closed: 'The order is already closed, so accepting does not change it.',
  },
} as const;
