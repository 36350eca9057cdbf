import { auth as enAuth } from './en/auth';
import { common as enCommon } from './en/common';
import { cycles as enCycles } from './en/cycles';
import { dashboard as enDashboard } from './en/dashboard';
import { delivery as enDelivery } from './en/delivery';
import { errors as enErrors } from './en/errors';
import { history as enHistory } from './en/history';
import { incidents as enIncidents } from './en/incidents';
import { notifications as enNotifications } from './en/notifications';
import { orders as enOrders } from './en/orders';
import { productivity as enProductivity } from './en/productivity';
import { review as enReview } from './en/review';
import { settings as enSettings } from './en/settings';
import { sync as enSync } from './en/sync';
import { team as enTeam } from './en/team';
import { auth as esAuth } from './es/auth';
import { common as esCommon } from './es/common';
import { cycles as esCycles } from './es/cycles';
import { dashboard as esDashboard } from './es/dashboard';
import { delivery as esDelivery } from './es/delivery';
import { errors as esErrors } from './es/errors';
import { history as esHistory } from './es/history';
import { incidents as esIncidents } from './es/incidents';
import { notifications as esNotifications } from './es/notifications';
import { orders as esOrders } from './es/orders';
import { productivity as esProductivity } from './es/productivity';
import { review as esReview } from './es/review';
import { settings as esSettings } from './es/settings';
import { sync as esSync } from './es/sync';
import { team as esTeam } from './es/team';

export const RESOURCES = {
  en: {
    auth: enAuth,
    common: enCommon,
    cycles: enCycles,
    dashboard: enDashboard,
    delivery: enDelivery,
    errors: enErrors,
    history: enHistory,
    incidents: enIncidents,
    notifications: enNotifications,
    orders: enOrders,
    productivity: enProductivity,
    review: enReview,
    settings: enSettings,
    sync: enSync,
    team: enTeam,
  },
  es: {
    auth: esAuth,
    common: esCommon,
    cycles: esCycles,
    dashboard: esDashboard,
    delivery: esDelivery,
    errors: esErrors,
    history: esHistory,
    incidents: esIncidents,
    notifications: esNotifications,
    orders: esOrders,
    productivity: esProductivity,
    review: esReview,
    settings: esSettings,
    sync: esSync,
    team: esTeam,
  },
};
