/** How often each fault took effect. A run in which one never did proves nothing about it. */
export function createFaultCounts() {
  return {
    killedProcesses: 0,
    terminatedConnections: 0,
    interruptedTransactions: 0,
    fullStorageErrors: 0,
    droppedRequests: 0,
    droppedResponses: 0,
    duplicatedRequests: 0,
    delayedDuplicates: 0,
    offlinePeriods: 0,
    phoneCrashes: 0,
    locks: 0,
    userChanges: 0,
    interruptedBackgroundRuns: 0,
    uploadTokenDeliveries: 0,
    rolledBackDeliveries: 0,
    reassignments: 0,
    conflictingDeliveries: 0,
  };
}

export type FaultCounts = ReturnType<typeof createFaultCounts>;
