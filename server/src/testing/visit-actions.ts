import type { TeamFixture } from './fixtures';
import { createDeliveryRequest, createIncidentRequest, createStatusRequest } from './requests';

/** Requests of the suite's current team. Each visit returns the stored record, held or not. */
export function bindVisitActions(team: TeamFixture) {
  const getBody = async (path: string, user = team.supervisor) => (await user.api.get(path)).body;
  const readOrder = ({ id }: { id: string }) => getBody(`/orders/${id}`);

  async function postVisit(path: string, request: object, courier = team.courier) {
    const { body } = await courier.api.post(path, request);
    return body.visit ?? body;
  }

  return {
    getBody,
    readOrder,
    readReviewItem: ({ id }: { id: string }) => getBody(`/reviews/${id}`),
    readVisit: async ({ id }: { id: string }) => (await getBody(`/reviews/${id}`)).visit,
    listNotificationContents: async (user = team.courier) =>
      (await getBody('/notifications', user)).items.map(({ content }) => content),
    deliverOrder: (order, values = {}, courier = team.courier) =>
      postVisit('/deliveries', createDeliveryRequest(order, values), courier),
    reportIncident: (order, values = {}, courier = team.courier) =>
      postVisit('/incidents', createIncidentRequest(order, values), courier),
    async reopenOrder(order: { id: string }) {
      const request = createStatusRequest(await readOrder(order), 'pending');
      return (await team.supervisor.api.post(`/orders/${order.id}/status`, request)).body;
    },
  };
}
