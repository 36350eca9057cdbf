export type SharedStackParamList = {
  OrderDetail: { orderId: string };
  Notifications: undefined;
  SyncQueue: undefined;
  PhotoViewer: { paths: string[]; initialIndex: number };
};
