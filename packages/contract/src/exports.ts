import { FILE_RESPONSE, type EndpointTable } from './endpoint';

export const exportEndpoints = {
  getCsvExport: {
    method: 'GET',
    path: '/events/:eventId/export.csv',
    access: 'participant',
    response: FILE_RESPONSE,
  },
  getDishCards: {
    method: 'GET',
    path: '/events/:eventId/dish-cards.html',
    access: 'participant',
    response: FILE_RESPONSE,
  },
  getHostChecklist: {
    method: 'GET',
    path: '/events/:eventId/checklist.html',
    access: 'participant',
    response: FILE_RESPONSE,
  },
} as const satisfies EndpointTable;
