import type { NotificationContent, NotificationType } from '../model/notification';
import type { Language } from '../model/organization';

type TitleAndBody = [title: string, body: string];

const TYPE_BY_EVENT: Record<NotificationContent['event'], NotificationType> = {
  order_assigned: 'assignment',
  order_unassigned: 'assignment',
  orders_assigned: 'assignment',
  orders_unassigned: 'assignment',
  order_reopened: 'assignment',
  orders_reopened: 'assignment',
  order_cancelled: 'assignment',
  orders_cancelled: 'assignment',
  priority_changed: 'priority_change',
  priorities_changed: 'priority_change',
  order_resolved_by_review: 'alert',
  orders_resolved_by_review: 'alert',
  visit_rejected: 'alert',
  visits_rejected: 'alert',
  operational_alert: 'alert',
};

function formatEnglishText(content: NotificationContent): TitleAndBody {
  switch (content.event) {
    case 'order_assigned':
      return ['New order assigned', `${content.receiptNumber} · ${content.address}`];
    case 'order_unassigned':
      return ['Order reassigned', `${content.receiptNumber} is now with another courier.`];
    case 'orders_assigned':
      return ['New orders assigned', `${content.orderCount} orders were added to your route.`];
    case 'orders_unassigned':
      return ['Orders reassigned', `${content.orderCount} orders are now with another courier.`];
    case 'priority_changed':
      return ['Priority changed', `${content.receiptNumber} is now ${content.priority} priority.`];
    case 'priorities_changed':
      return ['Priorities changed', `${content.orderCount} orders have a new priority.`];
    case 'order_cancelled':
      return ['Receipt cancelled', `Do not deliver ${content.receiptNumber}.`];
    case 'orders_cancelled':
      return ['Receipts cancelled', `${content.orderCount} receipts were taken off your route.`];
    case 'order_reopened':
      return ['Order reopened', `${content.receiptNumber} is pending again.`];
    case 'orders_reopened':
      return ['Orders reopened', `${content.orderCount} orders are pending again.`];
    case 'order_resolved_by_review':
      return ['Visit already made', `An earlier visit for ${content.receiptNumber} was accepted.`];
    case 'orders_resolved_by_review':
      return [
        'Visits already made',
        `Earlier visits for ${content.orderCount} orders were accepted.`,
      ];
    case 'visits_rejected':
      return ['Rejected in review', `${content.orderCount} visits: ${content.comment}`];
    case 'visit_rejected':
      return ['Rejected in review', `${content.receiptNumber}: ${content.comment}`];
    case 'operational_alert':
      return [`Alert from ${content.senderName}`, content.message];
  }
}

const SPANISH_PRIORITIES = { low: 'baja', normal: 'normal', high: 'alta' };

function formatSpanishText(content: NotificationContent): TitleAndBody {
  switch (content.event) {
    case 'order_assigned':
      return ['Nueva orden asignada', `${content.receiptNumber} · ${content.address}`];
    case 'order_unassigned':
      return ['Orden reasignada', `${content.receiptNumber} pasó a otro repartidor.`];
    case 'orders_assigned':
      return ['Nuevas órdenes asignadas', `Se agregaron ${content.orderCount} órdenes a tu ruta.`];
    case 'orders_unassigned':
      return ['Órdenes reasignadas', `${content.orderCount} órdenes pasaron a otro repartidor.`];
    case 'priority_changed':
      return [
        'Cambio de prioridad',
        `${content.receiptNumber} ahora tiene prioridad ${SPANISH_PRIORITIES[content.priority]}.`,
      ];
    case 'priorities_changed':
      return ['Cambio de prioridades', `${content.orderCount} órdenes cambiaron de prioridad.`];
    case 'order_cancelled':
      return ['Recibo anulado', `No entregues ${content.receiptNumber}.`];
    case 'orders_cancelled':
      return ['Recibos anulados', `Se quitaron ${content.orderCount} recibos de tu ruta.`];
    case 'order_reopened':
      return ['Orden reabierta', `${content.receiptNumber} está pendiente otra vez.`];
    case 'orders_reopened':
      return ['Órdenes reabiertas', `${content.orderCount} órdenes están pendientes otra vez.`];
    case 'order_resolved_by_review':
      return ['Visita ya realizada', `Se aceptó una visita anterior de ${content.receiptNumber}.`];
    case 'orders_resolved_by_review':
      return [
        'Visitas ya realizadas',
        `Se aceptaron visitas anteriores de ${content.orderCount} órdenes.`,
      ];
    case 'visits_rejected':
      return ['Rechazado en revisión', `${content.orderCount} visitas: ${content.comment}`];
    case 'visit_rejected':
      return ['Rechazado en revisión', `${content.receiptNumber}: ${content.comment}`];
    case 'operational_alert':
      return [`Alerta de ${content.senderName}`, content.message];
  }
}

/** The server and the phone both call this, so that the inbox follows a change of language. */
export function formatNotification(
  content: NotificationContent,
  language: Language,
): { type: NotificationType; title: string; body: string } {
  const [title, body] = language === 'es' ? formatSpanishText(content) : formatEnglishText(content);
  return { type: TYPE_BY_EVENT[content.event], title, body };
}
