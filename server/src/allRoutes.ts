import { accountRoutes } from './accounts/accountRoutes.js';
import { assistantRoutes } from './assistants/assistantRoutes.js';
import { authRoutes } from './auth/authRoutes.js';
import { catalogRoutes } from './catalog/catalogRoutes.js';
import { deliveryRoutes } from './deliveries/deliveryRoutes.js';
import { deviceRoutes } from './devices/deviceRoutes.js';
import { exportRoutes } from './exports/exportRoutes.js';
import { highlightRoutes } from './highlights/highlightRoutes.js';
import type { Route } from './http/defineRoute.js';
import { healthRoutes } from './http/healthRoutes.js';
import { imageRoutes } from './images/imageRoutes.js';
import { importRoutes } from './imports/importRoutes.js';
import { issueRoutes } from './issues/issueRoutes.js';
import { itemFileRoutes } from './items/itemFileRoutes.js';
import { itemRoutes } from './items/itemRoutes.js';
import { queueRoutes } from './items/queueRoutes.js';
import { pushRoutes } from './push/pushRoutes.js';
import { scheduleRoutes } from './schedules/scheduleRoutes.js';
import { searchRoutes } from './search/searchRoutes.js';
import { folderRoutes } from './sources/folderRoutes.js';
import { sourceRoutes } from './sources/sourceRoutes.js';
import { subscriptionRoutes } from './subscriptions/subscriptionRoutes.js';

export const allRoutes: Route[] = [
    ...healthRoutes,
    ...authRoutes,
    ...accountRoutes,
    ...itemRoutes,
    ...itemFileRoutes,
    ...queueRoutes,
    ...imageRoutes,
    ...searchRoutes,
    ...subscriptionRoutes,
    ...sourceRoutes,
    ...folderRoutes,
    ...importRoutes,
    ...exportRoutes,
    ...highlightRoutes,
    ...issueRoutes,
    ...deliveryRoutes,
    ...scheduleRoutes,
    ...deviceRoutes,
    ...catalogRoutes,
    ...pushRoutes,
    ...assistantRoutes,
];
