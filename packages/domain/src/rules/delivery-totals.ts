import type { Report } from '../contract/reports';
import { groupByKey } from './group-by';

/** Counted deliveries that share a business date, an hour and their timeliness. */
export interface DeliveryGroup {
  date: string;
  hour: number;
  onTime: boolean;
  count: number;
}

function sumCounts(groups: DeliveryGroup[]): number {
  return groups.reduce((total, { count }) => total + count, 0);
}

export function sumDeliveries(
  groups: DeliveryGroup[],
): Pick<Report, 'deliveryCount' | 'onTimeCount' | 'deliveriesByHour' | 'deliveriesByDay'> {
  function listTotals<Key>(getKey: (group: DeliveryGroup) => Key): [Key, number][] {
    return [...groupByKey(groups, getKey)]
      .sort(([left], [right]) => (left < right ? -1 : 1))
      .map(([key, members]) => [key, sumCounts(members)]);
  }
  return {
    deliveryCount: sumCounts(groups),
    onTimeCount: sumCounts(groups.filter(({ onTime }) => onTime)),
    deliveriesByHour: listTotals(({ hour }) => hour).map(([hour, count]) => ({ hour, count })),
    deliveriesByDay: listTotals(({ date }) => date).map(([date, count]) => ({ date, count })),
  };
}
