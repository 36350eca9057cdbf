// A second statement of the counting rules. It must import nothing from the domain or the server.

export type Outcome = 'delivered' | 'rejected' | 'rescheduled';

export interface ReferenceVisit {
  id: string;
  courierId: string;
  outcome: Outcome;
  review: 'none' | 'pending' | 'accepted' | 'rejected';
  isCounted: boolean;
  isUndone: boolean;
}

/** One order, all of whose visits are on the same day. */
export class ReferenceOrder {
  status: Outcome | 'pending' = 'pending';
  readonly visits: ReferenceVisit[] = [];
  readonly assigneeIds: Set<string>;
  private statusSource: ReferenceVisit | null = null;

  constructor(public courierId: string) {
    this.assigneeIds = new Set([courierId]);
  }

  isOpen() {
    return this.status === 'pending' || this.status === 'rescheduled';
  }

  hasCountedDelivery() {
    return this.visits.some(({ isCounted, outcome }) => isCounted && outcome === 'delivered');
  }

  reassignOrder(courierId: string) {
    this.courierId = courierId;
    this.assigneeIds.add(courierId);
  }

  recordVisit(values: Omit<ReferenceVisit, 'isCounted' | 'isUndone'>, isStale: boolean) {
    const visit = { ...values, isCounted: false, isUndone: false };
    this.visits.push(visit);
    const isCurrent = !isStale && visit.courierId === this.courierId && this.status === 'pending';
    if (isCurrent) this.applyVisit(visit);
    else visit.review = 'pending';
  }

  acceptVisit(visit: ReferenceVisit) {
    visit.review = 'accepted';
    const isDelivery = visit.outcome === 'delivered';
    const canApply = isDelivery ? !this.hasCountedDelivery() : this.isOpen();
    if (visit.isCounted || visit.isUndone || !canApply) return;
    if (this.statusSource?.isCounted) this.reopenOrder();
    if (isDelivery) this.courierId = visit.courierId;
    this.applyVisit(visit);
  }

  rejectVisit(visit: ReferenceVisit, reopen: boolean) {
    visit.review = 'rejected';
    if (visit.outcome === 'delivered') visit.isCounted = false;
    if (visit !== this.statusSource) return;
    const replacement = this.visits.find(
      (other) =>
        other.outcome === 'delivered' &&
        other.review === 'accepted' &&
        !other.isCounted &&
        !other.isUndone,
    );
    if (replacement) this.acceptVisit(replacement);
    else if (reopen) this.reopenOrder();
  }

  reportMistake(visit: ReferenceVisit) {
    if (visit.isCounted) Object.assign(visit, { isCounted: false, review: 'pending' });
  }

  reopenOrder() {
    const visit = this.statusSource;
    visit.isUndone = visit.outcome !== 'delivered' || visit.review !== 'rejected';
    visit.isCounted = false;
    this.status = 'pending';
    this.statusSource = null;
  }

  private applyVisit(visit: ReferenceVisit) {
    visit.isCounted = true;
    this.status = visit.outcome;
    this.statusSource = visit;
  }
}
